import { randomUUID } from 'expo-crypto';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field, type FieldProps } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useForm } from '@/hooks/useForm';
import { textField } from '@/lib/forms';

interface ReasonButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'children'> {
  title: string;
  fieldLabel: string;
  confirmLabel: string;
  schema: z.ZodType<string>;
  /** `saveId` is the same on every try, so a retry after a lost reply applies once. */
  onConfirm: (reason: string, saveId: string) => Promise<void>;
  /** What the user should know before going on. */
  children: ReactNode;
}

/** Holds its own text, since a dialog passes props on one commit late, and a phone's input would jump back meanwhile. */
function ReasonField({ value, onChangeText, ...field }: FieldProps): ReactNode {
  const [text, setText] = useState(value);
  const change = (typed: string): void => {
    setText(typed);
    onChangeText?.(typed);
  };
  return <Field multiline autoFocus {...field} value={text} onChangeText={change} />;
}

/** A button that asks why before it acts. What was typed stays when its dialog is dismissed or the call fails. */
export function ReasonButton({
  title,
  fieldLabel,
  confirmLabel,
  schema,
  onConfirm,
  children,
  ...button
}: ReasonButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  const [saveId] = useState(() => randomUUID());
  const form = useForm({
    initialValues: { reason: '' },
    validate: ({ reason }) => {
      const problem = schema.safeParse(reason).error?.issues[0]?.message;
      return problem === undefined ? {} : { reason: problem };
    },
    submit: ({ reason }) => onConfirm(reason, saveId).then(() => setOpen(false)),
  });
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          {children}
          <ReasonField label={fieldLabel} {...textField(form, 'reason')} />
          <SubmitButton form={form} label={confirmLabel} />
        </Dialog>
      )}
    </>
  );
}
