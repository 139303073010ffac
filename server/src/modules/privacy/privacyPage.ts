import {
  createContactSection,
  type NoticeSection,
  PRIVACY_SECTIONS,
  PRIVACY_SUMMARY,
  TERMS_VERSION_LABEL,
} from '@atiya/core/privacy/privacyNotice';
import type { Society } from '@atiya/core/schemas/society';
import escapeHtml from 'escape-html';

function renderParagraph(text: string): string {
  return `<p>${escapeHtml(text)}</p>`;
}

function renderSection({ title, paragraphs }: NoticeSection): string {
  return [`<h2>${escapeHtml(title)}</h2>`, ...paragraphs.map(renderParagraph)].join('\n');
}

export function renderPrivacyPage(society: Society): string {
  const sections = [...Object.values(PRIVACY_SECTIONS), createContactSection(society)];

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark light">
<title>Atiya: privacy and your data</title>
<style>
body { max-width: 40rem; margin: 2rem auto; padding: 0 1.125rem; font: 1rem/1.55 system-ui, sans-serif; }
h1, h2 { font-family: Georgia, serif; font-weight: 500; line-height: 1.2; }
</style>
</head>
<body>
<main>
<h1>Atiya: privacy and your data</h1>
${renderParagraph(PRIVACY_SUMMARY)}
${sections.map(renderSection).join('\n')}
${renderParagraph(TERMS_VERSION_LABEL)}
</main>
</body>
</html>
`;
}
