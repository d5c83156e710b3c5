import { pressButton, waitForText } from '../preview/pageActions.js';

export const HISTORY_SCENARIOS = [
  { name: 'home-empty', reachState: (page) => waitForText(page, 'এখনো কোনো কাজ নেই') },
  { name: 'history-empty', reachState: (page) => pressButton(page, 'ইতিহাস') },
];
