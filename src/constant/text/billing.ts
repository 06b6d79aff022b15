export const billing = {
  title: 'Billing',
  noteTitle: 'Billing codes',
  systems: { icd: 'ICD-10', cpt: 'CPT' },
  none: 'None',
  add: 'Add',
  formatAdd: (system: string) => `Add ${system} code`,
  formatRemove: (code: string) => `Remove ${code}`,
  recent: 'Recent',
  icd: {
    searchPlaceholder: 'Code or description',
    results: 'ICD-10-CM',
    prompt: {
      title: 'Find a diagnosis code',
      message: 'Search by code or description, like “Z47.1” or “knee pain”.',
    },
    noMatches: {
      title: 'No matching codes',
      message: 'Try fewer words, or the first characters of the code.',
    },
    unavailable: {
      title: 'Search needs a connection',
      message: 'Choose a recent code, or type the whole code.',
    },
    unchecked: 'Add as typed, without checking it',
  },
  cpt: {
    label: 'CPT or HCPCS code',
    help: 'Modifiers are optional, like 97110-GP.',
    invalid: 'A code has five characters, like 97110 or G0151.',
    submit: 'Add code',
  },
};
