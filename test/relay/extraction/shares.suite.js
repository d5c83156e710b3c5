import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, summarizeDeed } from './readDeedText.js';

const PARTIES = `গ্রহীতা: রফিক মিয়া, পিতা কাশেম আলী।
  দাতা: ১। আব্দুল করিম ২। সালমা খাতুন, উভয়ের পিতা রহিম উদ্দিন।`;

for (const [title, sharesText, expected] of [
  ['reads the share after each name', 'সালমা খাতুন ১/৩ অংশ, আব্দুল করিম ২/৩ অংশ।', ['২/৩', '১/৩']],
  ['does not give a joint share to each of its owners', 'আব্দুল করিম ও সালমা খাতুন ১/২ অংশ।', [null, '১/২?']],
  [
    'marks a share uncertain when the shares precede the names',
    '২/৩ অংশ আব্দুল করিম, ১/৩ অংশ সালমা খাতুন।',
    ['১/৩?', null],
  ],
  [
    'marks a share uncertain when it is joint with an unreadable name',
    'ঞৈঠ? ও সালমা খাতুন একত্রে ১/২ অংশ।',
    [null, '১/২?'],
  ],
]) {
  test(title, () => {
    const body = `৯। একাধিক দাতার হারাহারি মালিকানা: ${sharesText}`;
    const { donors } = summarizeDeed({ parties: PARTIES, body }).transcript;

    assert.deepEqual(
      donors.map((donor) => formatField(donor.share)),
      expected,
    );
  });
}
