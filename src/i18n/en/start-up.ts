export const startUp = {
  title: 'Your saved data could not be opened',
  body: 'Nothing has been deleted. Close the app everywhere else, free some storage if the phone is full, and try again.',
  newer: 'It was saved by a newer version of this app. Update the app to open it.',
  crashed: 'Something went wrong',
  crashedBody: 'Your saved data is not affected.',
};
