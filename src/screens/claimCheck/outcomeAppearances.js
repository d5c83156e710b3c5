export const APPEARANCE_BY_OUTCOME = {
  matches: { icon: 'check-circle', tone: 'primary' },
  does_not_match: { icon: 'close-circle', tone: 'error' },
  cannot_tell: { icon: 'help-circle', tone: 'warning' },
};
