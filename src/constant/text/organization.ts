import { formatCount } from './plural';

const ASK_FOR_NEW_INVITE = 'Ask your admin for a new one.';

export const organization = {
  title: 'Organization',
  kinds: {
    agency: 'Home health agency',
    clinic: 'Clinic',
    staffing: 'Staffing company',
    practice: 'Private practice',
  },
  formatPatientCount: (count: number) =>
    formatCount(count, 'patient').replace(' ', '\u00a0'),
  errors: {
    admin_required: 'Only an admin can do that.',
    last_admin: 'Make someone else an admin first.',
    member_not_found: 'They’re no longer in your organization.',
    invite_used: 'That invite has already been accepted.',
    has_held_children: 'A note depends on this. Add or discard the note first.',
    quarantined_item_not_found: 'Another admin has already reviewed it.',
    record_not_found:
      'Its patient or visit no longer exists, so it can’t be added.',
  },
  benefits: {
    patients: {
      title: 'Shared patients',
      subtitle: 'See your organization’s caseload.',
    },
    messages: {
      title: 'Team messages',
      subtitle: 'Reach your care team between visits.',
    },
  },
  solo: {
    title: 'You’re working solo',
    message:
      'An organization shares patients and messages. Your own patients stay private until you share them.',
  },
  notLoaded: {
    title: 'Getting your organization',
    message: 'It appears here as soon as this phone has synced.',
  },
  form: {
    name: 'Organization name',
    nameRequired: 'Enter your organization’s name.',
    kind: 'Type',
    edit: 'Edit organization',
    save: 'Save changes',
  },
  create: {
    title: 'Create an organization',
    message: 'You’ll be its admin and can invite your team.',
    submit: 'Create organization',
  },
  join: {
    title: 'Join an organization',
    message: 'Enter the 8-character code from your invite.',
    code: 'Invite code',
    paste: 'Paste code',
    nothingToPaste: 'There’s no invite code on the clipboard.',
    incomplete: 'Enter all 8 characters.',
    help: 'Invites expire after 14 days. Your own patients stay private until you share them.',
    submit: 'Join organization',
    alreadyMember: {
      title: 'You’re already in an organization',
      message:
        'To join another, leave this one first, then open the invite again.',
    },
    formatErrors: (email: string) => ({
      invite_not_found:
        'That code doesn’t match an invite. Check it and try again.',
      already_member: 'You’re already in an organization. Leave it first.',
      invite_expired: `That invite has expired. ${ASK_FOR_NEW_INVITE}`,
      invite_revoked: `That invite was revoked. ${ASK_FOR_NEW_INVITE}`,
      invite_used: `That invite has already been used. ${ASK_FOR_NEW_INVITE}`,
      invite_email_mismatch: `That invite is for a different e-mail address. You’re signed in as ${email}.`,
    }),
  },
  members: {
    title: 'Members',
    admin: 'Admin',
    you: 'You',
    search: 'Search colleagues',
    noMatch: 'No colleague has that name.',
    formatShowAll: (count: number) => `Show all ${count}`,
    formatOptions: (name: string) => `Options for ${name}`,
    message: 'Send a message',
    promote: {
      action: 'Make admin',
      formatTitle: (name: string) => `Make ${name} an admin?`,
      message:
        'Admins can invite and remove people, including you, and read the audit log.',
    },
    demote: {
      action: 'Remove admin role',
      formatTitle: (name: string) => `Remove ${name}’s admin role?`,
      message: 'They stay in the organization as a member.',
    },
    remove: {
      action: 'Remove member',
      formatTitle: (name: string) => `Remove ${name}?`,
      message:
        'They lose access to your patients and messages right away. Their notes stay in the charts, and any they haven’t synced come to you for review. Their upcoming visits are listed for you to reassign.',
    },
  },
  invites: {
    title: 'Pending invites',
    open: 'Invite',
    unavailable: 'Pending invites need a connection',
    showMore: 'Show more',
    formatExpiry: (dayCount: number) =>
      dayCount < 1
        ? 'Expires within a day'
        : `Expires in ${formatCount(dayCount, 'day')}`,
    share: 'Share',
    formatShareLabel: (email: string) => `Share the invite for ${email}`,
    revoke: 'Revoke',
    formatRevokeLabel: (email: string) => `Revoke the invite for ${email}`,
    revokeTitle: 'Revoke this invite?',
    formatRevokeMessage: (email: string) =>
      `The code and link for ${email} will stop working.`,
    revokeConfirm: 'Revoke invite',
    form: {
      title: 'Invite a colleague',
      subtitle: 'They’ll see your shared patients',
      help: 'We’ll e-mail them a code and a link that last 14 days.',
      submit: 'Create invite',
      errors: { already_member: 'They’re already in your organization.' },
    },
    ready: {
      title: 'Invite is ready',
      formatRecipient: (email: string) => `For ${email}`,
      formatExpiry: (date: string) => `Works once, until ${date}`,
      copyCode: 'Copy code',
      copyLink: 'Copy link',
      codeCopied: 'Code copied',
      linkCopied: 'Link copied',
      share: 'Share invite',
    },
    formatShareText: (
      name: string,
      invite: { link: string; email: string; code: string },
    ) =>
      `Join ${name} on Curbnote: ${invite.link}\n\nSign in as ${invite.email} and use the code ${invite.code}`,
  },
  inviteColleagues: {
    title: 'Invite colleagues',
    heading: 'Bring your team to Curbnote',
    messages: {
      solo: 'Create an organization to share patients and messages, or just tell a colleague about the app.',
      member:
        'Only an admin can invite someone to your organization. You can still tell a colleague about the app.',
      admin:
        'An invite lets a colleague see your shared patients and message the team.',
    },
    askAdmin: 'Message an admin',
    shareApp: 'Share the app',
    formatShareText: (link: string) =>
      `I finish my visit notes and mileage log with Curbnote: ${link}`,
  },
  settings: {
    title: 'Manage',
    caseload: 'Shared caseload',
    billing: 'Billing tools',
    billingHelp: 'Default for new members',
    auditLog: 'Audit log',
  },
  leave: {
    action: 'Leave organization',
    formatTitle: (name: string) => `Leave ${name}?`,
    message:
      'The organization’s patients and messages are removed from your phone. You keep your private patients and your mileage log. Coming back takes a new invite.',
    left: 'You’ve left the organization',
    handOver: {
      title: 'Choose the next admin',
      subtitle: 'You’re the only admin, so hand over before you leave',
      noneSelected: 'Choose who takes over.',
      submit: 'Hand over and leave',
    },
    onlyMember: {
      title: 'Hand over first',
      message:
        'Nobody else could open this organization’s charts. Invite a colleague, then make them an admin.',
    },
  },
  quarantine: {
    title: 'Work to review',
    intro:
      'This work hadn’t synced when its author left. It goes in the chart only if you add it.',
    empty: {
      title: 'Nothing to review',
      message:
        'If someone leaves with visits, notes or documents that hadn’t synced, they appear here.',
    },
    formatCount: (count: number) =>
      `${formatCount(count, 'item')} from former members`,
    bannerMessage: 'This work isn’t in the chart until you add it.',
    review: 'Review',
    formatReceived: (author: string, date: string) =>
      `${author} · received ${date}`,
    unknownPatient: 'Unknown patient',
    kinds: {
      visit: 'Visit',
      note: 'Note',
      addendum: 'Addendum',
      document: 'Document',
    } as Partial<Record<string, string>>,
    fields: {
      subjective: 'Subjective',
      objective: 'Objective',
      assessment: 'Assessment',
      plan: 'Plan',
      transcript: 'Transcript',
      body: 'Addendum',
      fileName: 'File',
      travelSec: 'Traveling',
      onSiteSec: 'On site',
      docSec: 'Documenting',
    },
    accept: 'Add to chart',
    accepted: 'Added to the chart',
    discard: 'Discard',
    discardTitle: 'Discard this for good?',
    discardMessage: 'This is the only copy. This can’t be undone.',
    discardConfirm: 'Discard for good',
  },
};
