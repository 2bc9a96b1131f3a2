export const startUp = {
  title: 'Your saved data could not be opened',
  body: 'Nothing has been deleted. Close the app everywhere else, free some storage if the phone is full, and try again.',
  newer: 'It was saved by a newer version of this app. Update the app to open it.',
  setAside: 'Set it aside and start afresh',
  setAsideQuestion: {
    title: 'Start without your saved data?',
    body: 'The file stays on this phone as it is, but the app will no longer open it. You start with no devices, logs or imports. If you have Plus, restore it in Settings.',
    answer: 'Set aside',
  },
  crashed: 'Something went wrong',
  crashedBody: 'Your saved data is not affected.',
};
