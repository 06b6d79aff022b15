export const TEST_LOGINS = [
  {
    email: 'dana@cedarvalley.example',
    displayName: 'Dana Whitfield',
    credentials: 'PT, DPT',
    discipline: 'PT',
    description: 'admin, with a full day',
  },
  {
    email: 'priya@cedarvalley.example',
    displayName: 'Priya Raman',
    credentials: 'RN, BSN',
    discipline: 'RN',
    description: 'nurse',
  },
  {
    email: 'elena@cedarvalley.example',
    displayName: 'Elena Sokolov',
    credentials: 'OTR/L',
    discipline: 'OT',
    description: 'occupational therapist',
  },
] as const;
