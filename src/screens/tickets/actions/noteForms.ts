import type { NoteActionType } from '../../../constants/tickets';

export interface NoteFormValues {
  note: string;
  assigneeId?: string;
}

interface NoteForm {
  title: string;
  noteLabel: string;
  hint: string;
  /** Omitted where the note is optional. */
  missingNoteMessage?: string;
  quickReasons?: string[];
  isDestructive?: boolean;
}

export const NOTE_FORMS: Record<NoteActionType, NoteForm> = {
  transfer: {
    title: 'Transfer job',
    noteLabel: 'Reason',
    hint: 'A saved repair draft goes with the job.',
    missingNoteMessage: 'Say why you are passing the job on.',
    quickReasons: ['End of shift', 'Needs a specialist', 'Busy with an urgent repair'],
  },
  hold: {
    title: 'Put on hold',
    noteLabel: 'Reason',
    hint: 'The department sees this reason.',
    missingNoteMessage: 'Say what the repair is waiting for.',
    quickReasons: [
      'Waiting for parts',
      'Waiting for a quote',
      'Waiting for the manufacturer',
      'In use on a patient',
    ],
  },
  approve: {
    title: 'Approve repair',
    noteLabel: 'Comment',
    hint: 'Optional. The department signs off next.',
  },
  reject: {
    title: 'Reject repair',
    noteLabel: 'Comment',
    hint: 'The ticket returns to the engineer with your comment.',
    missingNoteMessage: 'Say why you are rejecting the repair.',
    isDestructive: true,
  },
  signoff: {
    title: 'Sign off',
    noteLabel: 'Reason',
    hint: 'You are signing off for the department. This closes the ticket.',
    missingNoteMessage: 'Say why you are signing off for the department.',
    quickReasons: ['Confirmed by phone', 'Checked on the ward'],
  },
  sendback: {
    title: 'Send back',
    noteLabel: 'Reason',
    hint: 'The ticket returns to the engineer with your reason.',
    missingNoteMessage: 'Say what is still wrong.',
    quickReasons: ['The fault is still there', 'There is a new fault', 'A part is missing'],
  },
  cancel: {
    title: 'Cancel ticket',
    noteLabel: 'Reason',
    hint: 'Nobody will come to repair it. This can’t be undone.',
    missingNoteMessage: 'Say why the repair is not needed.',
    quickReasons: ['Working again', 'Reported by mistake', 'Wrong asset'],
    isDestructive: true,
  },
};
