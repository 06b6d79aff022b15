import { formatCount } from './plural';

/** "Plan", "Assessment and Plan", "Objective, Assessment and Plan" */
function formatList(names: string[]): string {
  return names.length > 1
    ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
    : names.join('');
}

export const notes = {
  titles: {
    note: 'Note',
    draft: 'Draft note',
    signed: 'Signed note',
  },
  soapNote: 'SOAP note',
  notStarted: 'Not started',
  cardHints: {
    recording: 'Dictation paused',
    awaiting_ai: 'Transcript saved',
    draft: 'Review and sign',
    signed: 'View or share',
  },
  lastPlan: 'Last visit’s plan',
  unsigned: {
    formatCount: (count: number) => `${formatCount(count, 'note')} to sign`,
    review: 'Review',
    formatNext: (name: string) => `Next: ${name}`,
    missing: 'No note',
    reviewOldest: 'Review oldest note',
  },
  sections: {
    subjective: 'Subjective',
    objective: 'Objective',
    assessment: 'Assessment',
    plan: 'Plan',
  },
  placeholders: {
    subjective: 'What did the patient tell you?',
    objective: 'What did you measure?',
    assessment: 'What does it mean?',
    plan: 'What happens next?',
  },
  nothingWritten: 'Nothing written yet.',
  formatEdit: (section: string) => `Edit ${section}`,
  formatCopy: (section: string) => `Copy ${section}`,
  formatCopied: (name: string) => `${name} copied`,
  unavailable: {
    title: 'This note isn’t available',
    message: 'The patient was deleted or is no longer shared with you.',
  },
  empty: {
    title: 'No note yet',
    message: 'Talk through the visit and Curbnote drafts the note, or type it.',
    colleagueMessage: 'The clinician who made this visit hasn’t written one.',
  },
  readOnly: {
    title: 'Not signed yet',
    message: 'Only its author can edit and sign this note.',
  },
  record: 'Record',
  skip: 'No note needed',
  skipped: 'Taken off your notes to sign',
  typeNote: 'Type note',
  backToVisit: 'Back to visit',
  saveDraft: 'Save draft',
  draftSaved: 'Draft saved',
  saveFailed: 'Couldn’t save your typing. It’s still on the screen.',
  aiDraft: 'AI draft. Review before signing.',
  sentenceHint: 'Tap a sentence to move it or find it in the transcript.',
  formatCheckCount: (count: number) => `${count} to check`,
  awaiting: {
    title: 'Awaiting AI',
    messages: {
      offline:
        'Your draft will be written as soon as you’re back online. You can keep going.',
      retrying:
        'Curbnote can’t be reached right now. It keeps trying, and you can keep going.',
      other_device:
        'The phone that recorded this will write the draft when it’s online. You can also write it here.',
    },
    waitingSteps: {
      offline: 'Waiting for a connection',
      retrying: 'Trying again shortly',
      other_device: 'Waiting for your other phone',
    },
    transcriptSaved: 'Transcript saved',
    draftReady: 'Draft ready to review',
    typingIsKept: 'The draft never replaces what you type.',
    writeMyself: 'Write the note myself',
    writeHere: 'Write the draft here',
  },
  drafting: {
    title: 'Writing your draft…',
    message: 'You can leave. It will be waiting on Today.',
  },
  paused: {
    title: 'Dictation paused',
    message: 'It’s saved, but not in the note yet.',
    resume: 'Resume',
    writeDraft: 'Write the draft',
  },
  malformed: {
    title: 'We couldn’t split this into sections',
    message: 'Your whole transcript is in Subjective.',
  },
  suggestion: {
    title: 'Arrived after you typed:',
    add: 'Add to section',
    dismiss: 'Leave out',
    dismissed: 'Left out of the note',
  },
  flags: {
    formatTitle: (text: string) =>
      /^\d/.test(text) ? `Check ${text}.` : `Check “${text}”.`,
    reasons: {
      number_not_in_transcript: 'It isn’t in your dictation.',
      side_not_in_transcript: 'You didn’t say this side.',
      negation_not_in_transcript: 'You didn’t say this negative.',
      value_missing_from_draft: 'You said it, but it isn’t in the draft.',
      self_correction: 'You corrected yourself here.',
      ambiguous_number: 'It can be read in more than one way.',
      negation_scope: 'It may belong to the negative before it.',
      implausible_vital: 'It’s outside the usual range.',
      do_not_use_abbreviation: 'It’s easily misread. Write it out.',
    },
    dismiss: 'Looks right',
    formatDraftSays: (text: string) => `The draft says ${text}`,
    formatYouSaid: (text: string) => `You said ${text}`,
    edit: 'Edit value',
  },
  transcript: {
    title: 'Transcript',
    open: 'Show transcript',
    show: 'Show in transcript',
    showAll: 'Show the whole transcript',
    highlighted: 'The closest passage is highlighted',
    notFound: 'Nothing in the transcript is close to this',
    formatLength: (duration: string) => `${duration} of dictation`,
  },
  sentence: {
    edit: 'Edit sentence',
    formatMove: (section: string) => `Move to ${section}`,
    formatMoved: (section: string) => `Moved to ${section}`,
  },
  dictate: 'Dictate',
  addDictation: 'Dictate more',
  copyNote: 'Copy note',
  sharePdf: 'Share PDF',
  sign: {
    button: 'Sign',
    formatEmptyTitle: (names: string[]) =>
      `${formatList(names)} ${names.length === 1 ? 'is' : 'are'} empty`,
    formatEmptyMessage: (names: string[]) =>
      `Fill in ${formatList(names)} to sign this note.`,
    title: 'Sign this note?',
    formatMessage: (signer: string) =>
      `You’re signing as ${signer}. The note locks, and later changes go in an addendum.`,
    formatUnchecked: (count: number) =>
      `${formatCount(count, 'item')} still to check`,
    undrafted: 'Some of your dictation isn’t in the note',
    confirm: 'Sign note',
    cancel: 'Keep editing',
    done: 'Note signed',
    changed: 'The note just changed. Review it, then sign.',
    formatSignedBy: (signer: string) => `Signed by ${signer}`,
    formatTime: (date: string, time: string) => `${date} at ${time}`,
  },
  addendum: {
    title: 'Addendum',
    add: 'Add addendum',
    field: 'What do you want to add?',
    formatHelp: (signer: string) =>
      `You’re signing as ${signer}. A signed addendum can’t be changed.`,
    required: 'Write the addendum before you sign it.',
    sign: 'Sign addendum',
    signed: 'Addendum signed',
    unsigned: 'Not signed.',
    unsignedMessages: {
      author: 'It’s saved, and joins the note when you sign it.',
      conflict:
        'This edit reached the note after it was signed, so it was kept here.',
    },
    review: 'Review and sign',
    discard: 'Discard',
    discardTitle: 'Discard this addendum?',
    discardMessage: 'Its text is deleted. The signed note doesn’t change.',
    discardConfirm: 'Discard addendum',
  },
  export: {
    title: 'Visit note',
    patient: 'Patient',
    dob: 'Date of birth',
    mrn: 'MRN',
    diagnosis: 'Diagnosis',
    visitDate: 'Visit date',
    visitType: 'Visit type',
    timeIn: 'Time in',
    timeOut: 'Time out',
    notRecorded: 'Not recorded',
    cptCodes: 'CPT',
    icdCodes: 'ICD-10',
    unsigned: 'Draft, not signed',
    formatSignature: (signer: string, time: string) =>
      `Electronically signed by ${signer} on ${time}`,
    formatFileName: (date: string) => `visit-note-${date}.pdf`,
  },
};
