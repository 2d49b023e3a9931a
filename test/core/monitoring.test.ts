import { scrubEvent } from '@pace/core/monitoring/scrubEvent';
import { scrubMessage } from '@pace/core/monitoring/scrubMessage';
import { describe, expect, test } from 'vitest';

describe('a message', () => {
  test.each([
    ["Cannot read properties of undefined (reading 'length')", null],
    ['SQLITE_FULL: database or disk is full', null],
    ['The server answered 503.', null],
    ['No plan for ann@example.com was found', 'No plan for … was found'],
    ['Could not save Zoë O’Brien-李', 'Could not save …'],
    ['could not save ann trason', 'could not save …'],
    ['Failed to fetch https://pace.test/shares/K7QM2XWD?follow=1', 'Failed to fetch …'],
    ['k7qm 2xwd and 2345-6789 are not valid', '… and … are not valid'],
    [
      `Unexpected token 'x', "{"name":"Ann"x" is not valid JSON`,
      'Unexpected token … is not valid JSON',
    ],
  ])('%s', (message, scrubbed) => {
    expect(scrubMessage(message)).toBe(scrubbed ?? message);
  });
});

describe('an event', () => {
  const appFrame = { filename: 'app:///index.android.bundle', function: 'arrive', lineno: 7 };
  const event = {
    event_id: 'e1',
    release: '1.0.0',
    user: { email: 'ann@example.com' },
    transaction: '/follow/K7QM2XWD',
    breadcrumbs: [{ message: 'Ann tapped' }],
    extra: { token: 'K7QM2XWD' },
    field_of_a_later_version: 'Ann',
    tags: { kind: 'crash', plan_status: 'live', runner: 'Ann' },
    contexts: { device: { name: 'Ann’s iPhone', model: 'iPhone17,1' }, state: { name: 'Ann' } },
    request: { url: '/follow/K7QM2XWD', headers: { 'User-Agent': 'Safari', Referer: 'K7QM2XWD' } },
    exception: {
      values: [
        {
          type: 'Ann',
          value: 'Ann is not a function',
          mechanism: { type: 'onerror', handled: false, data: { target: 'Ann' } },
          stacktrace: {
            frames: [
              { filename: 'https://pace.test/follow/K7QM2XWD' },
              { filename: 'Foresthill', function: 'Ann' },
              { ...appFrame, vars: { name: 'Ann' } },
            ],
          },
        },
      ],
    },
  };

  test('loses everything personal, wherever it was', () => {
    expect(JSON.stringify(scrubEvent(event))).not.toMatch(/ann|K7QM/i);
  });

  test('keeps what finds the fault', () => {
    expect(scrubEvent(event)).toMatchObject({
      event_id: 'e1',
      release: '1.0.0',
      tags: { kind: 'crash', plan_status: 'live' },
      contexts: { device: { model: 'iPhone17,1' } },
      exception: { values: [{ value: '… is not a function', stacktrace: { frames: [appFrame] } }] },
    });
  });
});
