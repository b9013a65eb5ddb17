import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP_DIR = path.join(ROOT, 'apps', 'mobile');
export const DIST_DIR = path.join(ROOT, 'dist');

/** @typedef {{ cwd?: string, env?: Record<string, string> }} RunOptions */

/**
 * Runs a command on this terminal and passes signals on to it. If it fails, this process ends with its exit code.
 * @param {string} command
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
async function run(command, args, { cwd = ROOT, env } = {}) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  /** @param {NodeJS.Signals} signal */
  const passOn = (signal) => child.kill(signal);
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
  for (const signal of signals) process.on(signal, passOn);
  const [code, signal] = /** @type {[number, NodeJS.Signals | null]} */ (await once(child, 'exit'));
  for (const signal of signals) process.off(signal, passOn);
  if (signal) process.exit(128 + os.constants.signals[signal]);
  if (code !== 0) process.exit(code);
}

/**
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function node(args, options) {
  return run(process.execPath, args, options);
}

/**
 * npm and the tools below are run through Node, since on Windows their commands need a shell.
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function npm(args, options) {
  const cli = process.env.npm_execpath;
  return cli ? node([cli, ...args], options) : run('npm', args, options);
}

/**
 * Runs the command that an installed package is named after.
 * @param {string} name
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function tool(name, args, options) {
  const manifest = createRequire(path.join(APP_DIR, 'package.json')).resolve(`${name}/package.json`);
  const { bin } = JSON.parse(fs.readFileSync(manifest, 'utf8'));
  return node([path.resolve(path.dirname(manifest), bin[name] ?? bin), ...args], options);
}

/**
 * Runs Expo in the app's folder, cut off from Expo's online services.
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function expo(args, { cwd = APP_DIR, env } = {}) {
  return tool('expo', args, { cwd, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
}

/**
 * npm passes a signal only to the shell that it started, and Debian's shell then ends and leaves this process behind.
 * So losing that parent counts as being told to stop.
 */
export function stopWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}
