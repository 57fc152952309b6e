// The import options that a file cannot settle, which the wizard asks about.
import type { ImportJob, ImportOptions } from '../../hooks/queries/assetImports';
import type { IconName } from '../../types/icons';
import { listOptions } from '../../utils/options';
import { formatCount } from '../../utils/text';

export type QuestionName = 'codePage' | 'dateOrder' | 'decimalSeparator' | 'createDepartments';

interface Question<Value> {
  /** Names the option once it is answered. */
  label: string;
  icon: IconName;
  getTitle: (job: ImportJob) => string;
  answers: { value: Value; label: string; description?: string }[];
}

export const QUESTIONS: { [Name in QuestionName]: Question<ImportOptions[Name]> } = {
  codePage: {
    label: 'Language',
    icon: 'language-outline',
    getTitle: () => 'Which language is it in?',
    answers: [
      {
        value: 'cp1252',
        label: 'Western European',
        description: 'English, French, German and others',
      },
      {
        value: 'cp1250',
        label: 'Central European',
        description: 'Polish, Czech, Romanian and others',
      },
      {
        value: 'cp1251',
        label: 'Cyrillic',
        description: 'Russian, Ukrainian and others',
      },
      { value: 'cp1257', label: 'Baltic', description: 'Estonian, Latvian or Lithuanian' },
      { value: 'cp1253', label: 'Greek' },
      { value: 'cp1254', label: 'Turkish' },
      { value: 'cp1256', label: 'Arabic' },
      { value: 'cp1255', label: 'Hebrew' },
    ],
  },
  dateOrder: {
    label: 'Dates',
    icon: 'calendar-outline',
    getTitle: () => 'How are the dates written?',
    answers: [
      { value: 'dmy', label: 'Day first', description: '31 December is 31/12' },
      { value: 'mdy', label: 'Month first', description: 'December 31 is 12/31' },
    ],
  },
  decimalSeparator: {
    label: 'Prices',
    icon: 'cash-outline',
    getTitle: () => 'How are the prices written?',
    answers: [
      { value: 'point', label: 'Decimal point', description: 'Fifteen hundred is 1,500.00' },
      { value: 'comma', label: 'Decimal comma', description: 'Fifteen hundred is 1.500,00' },
    ],
  },
  createDepartments: {
    label: 'New departments',
    icon: 'business-outline',
    getTitle: (job) => `Create ${formatCount(job.unknownDepartments.length, 'new department')}?`,
    answers: [
      { value: true, label: 'Create', description: 'Check the spelling first' },
      { value: false, label: 'Don’t create', description: 'Those rows can’t be imported' },
    ],
  },
};

/** The questions that `options` answers, each with the text of its answer. */
export function listAnswers(
  options: ImportOptions,
): { name: QuestionName; label: string; text: string }[] {
  return listOptions(QUESTIONS).flatMap(({ value: name, label }) => {
    const answer = QUESTIONS[name].answers.find(({ value }) => value === options[name]);
    return answer ? [{ name, label, text: answer.label }] : [];
  });
}
