/** Whether two entries, of which one may be undefined, were made on the same day in the phone's time zone. */
export function isSameDay(entry, otherEntry) {
  if (!otherEntry) return false;
  return new Date(entry.createdAt).toDateString() === new Date(otherEntry.createdAt).toDateString();
}
