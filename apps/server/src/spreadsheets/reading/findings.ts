import type { ImportProblem, ImportQuery, ImportQuestion, ImportReport } from '@insights/domain/schemas/spreadsheets';

const MOST_LISTED = 100;

export type FindingsReport = Pick<
  ImportReport,
  'problems' | 'problemCount' | 'questions' | 'leftOutRows' | 'leftOutCount'
>;

/** Collects what the owner must hear about a file. */
export class Findings {
  readonly report: FindingsReport = { problems: [], problemCount: 0, questions: [], leftOutRows: [], leftOutCount: 0 };

  constructor(private readonly answers: Pick<ImportQuery, ImportQuestion>) {}

  problem(row: number, message: string): void {
    this.add({ row, message });
  }

  /** A question is asked once for the whole file. Unless it is `optional`, it is a problem until it is answered. */
  ask(question: ImportQuestion, row: number, message: string, { optional = false } = {}): void {
    const { questions } = this.report;
    if (questions.some((asked) => asked.question === question)) return;
    questions.push({ row, message, question });
    if (!optional && !this.answers[question]) this.add({ row, message, question });
  }

  leaveOut(row: number): void {
    if (this.report.leftOutCount++ < MOST_LISTED) this.report.leftOutRows.push(row);
  }

  private add(problem: ImportProblem): void {
    if (this.report.problemCount++ < MOST_LISTED) this.report.problems.push(problem);
  }
}
