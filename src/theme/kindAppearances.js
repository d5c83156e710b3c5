/** The icon and tone of each tool, and of its records in a list. */
export const APPEARANCE_BY_KIND = {
  analysis: { icon: 'file-document-outline', tone: 'primary' },
  area: { icon: 'vector-square', tone: 'area' },
  convert: { icon: 'swap-horizontal', tone: 'convert' },
  anaGanda: { icon: 'chart-pie-outline', tone: 'anaGanda' },
  unreadable: { icon: 'file-alert-outline', tone: 'warning' },
};
