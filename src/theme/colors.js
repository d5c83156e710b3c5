export const LIGHT_COLORS = {
  background: '#F7F4EC',
  surface: '#FFFFFF',
  outline: '#E3DED1',
  fieldOutline: '#858D88',
  backdrop: 'rgba(23, 33, 28, 0.55)',

  text: '#17211C',
  secondaryText: '#5A655F',
  neutral: '#4C5751',
  neutralContainer: '#ECE8DC',

  primary: '#0F4C3A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1EFE7',
  accent: '#F2B63D',
  onAccent: '#17211C',

  warning: '#7A4B00',
  warningContainer: '#FDF0D2',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE6E3',

  resultCard: '#0F4C3A',
  onResultCard: '#FFFFFF',
  onResultCardSecondary: '#C3DDD0',
  resultCardOutline: '#38695A',

  area: '#8A4712',
  areaContainer: '#FBEBD9',
  convert: '#1D4F7A',
  convertContainer: '#E0ECF6',
  anaGanda: '#5E3A7E',
  anaGandaContainer: '#EFE6F5',

  mediaBackground: '#0B100D',
  mediaOverlay: 'rgba(11, 16, 13, 0.65)',
  onMedia: '#FFFFFF',
  highlight: '#D98A00',
  highlightFill: 'rgba(242, 182, 61, 0.18)',
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  background: '#101613',
  surface: '#1A231E',
  outline: '#2F3B35',
  fieldOutline: '#7C8982',
  backdrop: 'rgba(0, 0, 0, 0.65)',

  text: '#EDF1EC',
  secondaryText: '#A9B5AE',
  neutral: '#C2CCC6',
  neutralContainer: '#2A342E',

  primary: '#8FD6B6',
  onPrimary: '#06291E',
  primaryContainer: '#1C3B2F',

  warning: '#F5CB76',
  warningContainer: '#3B2E10',
  error: '#FFB4AB',
  onError: '#56100B',
  errorContainer: '#45201C',

  resultCard: '#124635',

  area: '#F3BD8C',
  areaContainer: '#402A17',
  convert: '#A3CBF0',
  convertContainer: '#1A3146',
  anaGanda: '#D4B8EE',
  anaGandaContainer: '#352745',
};
