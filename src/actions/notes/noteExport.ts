import { TEXT } from '../../constant/text';
import type { VisitNote } from '../../database/noteRepository';
import { formatPatientName } from '../../domain/names';
import { formatSigner, SECTIONS, type Signer } from '../../domain/notes/note';
import type { Addendum, Note } from '../../domain/records';
import { escapeHtml } from '../../utils/escapeHtml';
import { formatLongDate } from '../../utils/format';

const LABELS = TEXT.notes.export;

const PAGE_STYLE = `
  @page { margin: 40pt; }
  body { margin: 0; font: 11pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #14202a; overflow-wrap: anywhere; word-wrap: break-word; }
  h1 { margin: 0 0 10pt; font-size: 19pt; }
  h2 { margin: 14pt 0 3pt; font-size: 12pt; color: #3a5364; page-break-after: avoid; }
  p { margin: 0; white-space: pre-wrap; }
  dl { margin: 0; padding: 8pt 0 2pt; border: solid #7a8895; border-width: 1pt 0; }
  dl div { display: inline-block; box-sizing: border-box; width: 33%; padding: 0 10pt 6pt 0; vertical-align: top; }
  dt { font-size: 8.5pt; color: #526270; }
  dd { margin: 0; font-weight: 600; }
  .signature { margin-top: 10pt; padding: 6pt 0; border-top: 0.5pt solid #7a8895; font-size: 10pt; font-weight: 600; page-break-before: avoid; }
`;

export interface ExportedNote extends VisitNote {
  note: Note;
  addenda: Addendum[];
  isBillingEnabled: boolean;
}

interface Block {
  heading: string;
  text: string;
  signature?: string;
}

/** In the visit's time zone, so that every phone prints the same times. */
function formatInstant(
  instant: string,
  { visit }: ExportedNote,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Intl.DateTimeFormat('en-US', {
    ...options,
    timeZone: visit.timeZone ?? undefined,
  })
    .format(new Date(instant))
    .replace(/\u202f/g, ' ');
}

function formatDate(instant: string, exported: ExportedNote): string {
  return formatInstant(instant, exported, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

function formatTime(instant: string | null, exported: ExportedNote): string {
  return instant
    ? formatInstant(instant, exported, {
        hour: 'numeric',
        minute: '2-digit',
        timeZoneName: 'short',
      })
    : LABELS.notRecorded;
}

function formatSignature(
  record: Signer & Pick<Note, 'signedAt'>,
  exported: ExportedNote,
): string {
  const { signedAt } = record;
  return signedAt
    ? LABELS.formatSignature(
        formatSigner(record),
        TEXT.notes.sign.formatTime(
          formatDate(signedAt, exported),
          formatTime(signedAt, exported),
        ),
      )
    : LABELS.unsigned;
}

function listDetails(exported: ExportedNote): [string, string][] {
  const { appointment, isBillingEnabled, note, patient, visit } = exported;
  const formatCodes = (codes: string[] | null) =>
    (isBillingEnabled && codes?.join(', ')) || '';
  const details: [string, string][] = [
    [LABELS.patient, formatPatientName(patient)],
    [LABELS.dob, formatLongDate(patient.dob)],
    [LABELS.mrn, patient.mrn || LABELS.notRecorded],
    [
      LABELS.visitDate,
      formatDate(visit.arrivedAt ?? appointment.start, exported),
    ],
    [LABELS.timeIn, formatTime(visit.arrivedAt, exported)],
    [LABELS.timeOut, formatTime(visit.departedAt, exported)],
    [LABELS.visitType, TEXT.common.visitTypes[appointment.type]],
    [LABELS.diagnosis, patient.diagnosis],
    [LABELS.cptCodes, formatCodes(note.cptCodes)],
    [LABELS.icdCodes, formatCodes(note.icdCodes)],
  ];
  return details.filter(([, value]) => value);
}

/** The four sections, the last with the note's signature, then the signed addenda. */
function listBlocks(exported: ExportedNote): Block[] {
  const { addenda, note } = exported;
  return [
    ...SECTIONS.map(section => ({
      heading: TEXT.notes.sections[section],
      text: note[section],
      signature:
        section === 'plan' ? formatSignature(note, exported) : undefined,
    })),
    ...addenda
      .filter(addendum => addendum.status === 'signed')
      .map(addendum => ({
        heading: TEXT.notes.addendum.title,
        text: addendum.body,
        signature: formatSignature(addendum, exported),
      })),
  ];
}

export function buildNoteText(exported: ExportedNote): string {
  return [
    listDetails(exported)
      .map(([label, value]) => `${label}: ${value}`)
      .join('\n'),
    ...listBlocks(exported).flatMap(({ heading, text, signature }) => [
      `${heading}\n${text}`,
      ...(signature ? [signature] : []),
    ]),
  ].join('\n\n');
}

/** Names the patient on each page, where the renderer supports page margin boxes. */
function buildFooterStyle({ patient }: ExportedNote): string {
  const identifiers = [
    formatPatientName(patient),
    formatLongDate(patient.dob),
    patient.mrn,
  ];
  const cssText = [...identifiers.filter(Boolean).join(' · ')]
    .map(character => `\\${character.codePointAt(0)?.toString(16)} `)
    .join('');
  const font = 'font: 8.5pt sans-serif; color: #526270;';
  return `@page { @bottom-left { content: "${cssText}"; ${font} } @bottom-right { content: counter(page) " / " counter(pages); ${font} } }`;
}

/** The file name has no patient identifier, since share targets show it in lists and notifications. */
export function buildNotePdf(exported: ExportedNote): {
  fileName: string;
  html: string;
} {
  const { appointment, note, visit } = exported;
  const title =
    note.status === 'signed'
      ? LABELS.title
      : `${LABELS.title} (${LABELS.unsigned})`;
  const details = listDetails(exported).map(
    ([label, value]) =>
      `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  const blocks = listBlocks(exported).map(
    ({ heading, text, signature }) =>
      `<h2>${heading}</h2><p>${escapeHtml(text)}</p>` +
      (signature ? `<p class="signature">${escapeHtml(signature)}</p>` : ''),
  );
  const visitDate = formatDate(visit.arrivedAt ?? appointment.start, exported);
  return {
    fileName: LABELS.formatFileName(visitDate.replace(/\W+/g, '-')),
    html: `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${PAGE_STYLE}${buildFooterStyle(
      exported,
    )}</style></head><body><h1>${title}</h1><dl>${details.join(
      '',
    )}</dl>${blocks.join('')}</body></html>`,
  };
}
