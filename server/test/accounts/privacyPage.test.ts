import { PRIVACY_SECTIONS } from '@atiya/core/privacy/privacyNotice';
import { expect, it } from 'vitest';

import { renderPrivacyPage } from '../../src/modules/privacy/privacyPage';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { sendRequest } = await setUpTestBackend();

it("serves a guest the app's notice, with how to delete an account and whom to write to", async () => {
  const paragraphs = Object.values(PRIVACY_SECTIONS).flatMap((section) => section.paragraphs);

  const { headers, body } = await sendRequest('GET', '/privacy');

  expect(headers['content-type']).toBe('text/html; charset=utf-8');
  expect(body).toMatch(/^<!doctype html>/);
  for (const expectedText of [...paragraphs, 'Delete account', 'society@example.org']) {
    expect(body).toContain(expectedText);
  }
});

it('forbids the page to load or run anything', async () => {
  const { headers } = await sendRequest('GET', '/privacy');

  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

it("escapes the society's name", () => {
  const page = renderPrivacyPage({ name: '<b>Sun & Moon</b>', contactEmail: 'a@example.org' });

  expect(page).toContain('&lt;b&gt;Sun &amp; Moon&lt;/b&gt;');
});
