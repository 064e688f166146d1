export const watch = {
  offer: 'Tell me when a pulse starts here',
  watchingHere: 'Watching this spot',
  watching: 'Watching a spot',
  until: 'Until {{time}}',
  how: 'Until {{time}}, while the app runs or stays connected. Only this phone keeps the spot.',
  stop: 'Stop',
  stopWatching: 'Stop watching',
  started: 'A pulse started at your spot',
  tabNews: 'a new pulse',
} as const;
