import { ROLE_TAGS } from '../vocabulary/tagGroups.js';

const PARTY_DETAIL_TAGS = ['nameLabel', 'address', 'description'];

/**
 * The first rule that a heading satisfies gives its section's kind. A heading needs one tag from each list of
 * `required`. A heading that runs into its text, with no colon or line end, also needs one tag of `runIn`. A rule
 * with `isNumbered` needs an item number: an unnumbered দাতার স্বাক্ষর may stand on every sheet, inside any section.
 */
export const HEADING_RULES = [
  { kind: 'shares', required: [['apportionment']] },
  { kind: 'affidavit', required: [['affidavit']] },
  { kind: 'signatures', required: [['nonParty']], excluded: ['office'] },
  { kind: 'attachments', required: [['attachment']], runIn: ['schedule', 'description'] },
  { kind: 'corrections', required: [['correction']] },
  { kind: 'map', required: [['map']] },
  { kind: 'history', required: [['history']] },
  { kind: 'schedule', required: [['schedule', 'allotment']] },
  { kind: 'boundaries', required: [['boundary']] },
  { kind: 'shares', required: [['share'], ['donor', 'recipient']], runIn: ['description'] },
  { kind: 'history', required: [['ownership']], runIn: ['description'] },
  { kind: 'summary', required: [['summary']] },
  { kind: 'schedule', required: [['land', 'dag'], ['description']] },
  { kind: 'schedule', required: [ROLE_TAGS, ['land', 'share']], runIn: [] },
  { kind: 'attorney', required: [['representative']], runIn: PARTY_DETAIL_TAGS },
  { kind: 'attorney', required: [['attorney']], excluded: [...ROLE_TAGS, 'deedType'], runIn: PARTY_DETAIL_TAGS },
  { kind: 'attorney', required: [['powerDeed'], ['nameLabel']], excluded: ['powerDeed'] },
  { kind: 'parties', required: [ROLE_TAGS, ['address']] },
  { kind: 'signatures', required: [['signature']], runIn: ROLE_TAGS, isNumbered: true },
  { kind: 'parties', required: [ROLE_TAGS], runIn: PARTY_DETAIL_TAGS },
  { kind: 'unknownPersons', required: [['nameLabel'], ['address']], excluded: ['father', 'mother'], isNumbered: true },
  { kind: 'totalArea', required: [['quantity'], ['land', 'transferred']] },
  { kind: 'payment', required: [['price', 'payment']], runIn: ['payment', 'description'] },
  { kind: 'citedDeed', required: [['deedType'], ['description', 'numberSign']], runIn: ['description'] },
  { kind: 'terms', required: [['terms']] },
];

/** A heading may hold these besides the tags that the rules name. */
export const HEADING_FILLER_TAGS = [
  ...['headingWord', 'titleWord', 'deed', 'conjunction', 'restatement', 'nameLabel', 'dateLabel', 'inDigits'],
  ...['inWords', 'received', 'wholePlot', 'total', 'execution', 'slash', 'comma', 'openBracket', 'closeBracket'],
];
