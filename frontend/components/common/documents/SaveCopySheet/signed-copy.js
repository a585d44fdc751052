import { formatDate } from '@gablebook/rules/date-text.js';
import { html } from '@gablebook/rules/html.js';
import { t } from 'i18next';
import { joinParts } from '@/services/formatting';
import { renderPrintDocument } from '@/services/print-layout';

const getLabel = (key, values) => t(`documents:record.${key}`, values);

/** Formats an ISO timestamp in UTC, so that every party's copy is identical. */
const formatUtc = (timestamp) => `${formatDate(timestamp)}, ${timestamp.slice(11, 19)} UTC`;

/** Renders `{label, value}` rows, and omits those without a value. */
const renderTable = (rows) =>
  html`<table>
    ${rows
      .filter(({ value }) => value)
      .map(
        ({ label, value }) =>
          html`<tr>
            <th>${label}</th>
            <td>${value}</td>
          </tr>`,
      )}
  </table>`;

function renderSignature(signature, signer, imageUri) {
  const { typedName, onPaper, paperSignedOn, signedAt, consent, ip, contentSha256 } = signature;
  return html`<section>
    <h2>${getLabel('signer', { name: signer.name, role: t(`common:roles.${signer.role}`) })}</h2>
    ${renderTable([
      {
        label: getLabel('signature'),
        value: imageUri && html`<img class="signature" src="${imageUri}" alt="${typedName}" />`,
      },
      { label: getLabel('typedName'), value: !onPaper && typedName },
      { label: getLabel('signedOnPaper'), value: onPaper && formatDate(paperSignedOn) },
      { label: getLabel(onPaper ? 'recordedAt' : 'signedAt'), value: formatUtc(signedAt) },
      { label: getLabel('consent'), value: consent && getLabel('consentGiven') },
      { label: getLabel('ip'), value: ip },
      { label: getLabel('contentHash'), value: contentSha256 },
    ])}
  </section>`;
}

const renderAttachment = (fileSha256, photoUri) =>
  html`<section>
    <h2>${t('documents:attachedFile')}</h2>
    ${photoUri ? html`<img class="attachment" src="${photoUri}" alt="" />` : html`<p>${getLabel('separatePdf')}</p>`}
    ${renderTable([{ label: getLabel('fileHash'), value: fileSha256 }])}
  </section>`;

/**
 * Returns the printable HTML of a signed document with its signature record. `signatureUris` holds
 * a data URI or null for each of `document.signatures`, and `photoUri` is that of an attached photo.
 */
export function renderSignedCopy(document, { photoUri, signatureUris }) {
  const { id, title, keyTerms, terms, fileSha256, signers, signatures, signedAt, voidedAt } =
    document;
  const findSigner = ({ signerId }) => signers.find((signer) => signer.id === signerId);
  return renderPrintDocument({
    title: voidedAt ? getLabel('voidTitle', { title }) : title,
    subtitle: joinParts(
      getLabel('completed', { time: formatUtc(signedAt) }),
      voidedAt && getLabel('voided', { time: formatUtc(voidedAt) }),
    ),
    body: html`<style>
        section {
          break-inside: avoid;
        }
        th {
          width: 24%;
        }
        .signature {
          height: 40pt;
        }
        .attachment {
          max-width: 100%;
          max-height: 8.5in;
        }
        footer {
          margin-top: 12pt;
        }
      </style>
      ${renderTable(keyTerms)}
      ${
        terms &&
        html`<h2>${t('documents:writtenTerms')}</h2>
          <p>${terms}</p>`
      }
      ${fileSha256 && renderAttachment(fileSha256, photoUri)}
      ${signatures.map((signature, index) => renderSignature(signature, findSigner(signature), signatureUris[index]))}
      <footer class="secondary">${getLabel('documentId', { id })}</footer>`,
  });
}
