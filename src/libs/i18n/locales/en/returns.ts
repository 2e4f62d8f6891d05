export const returns = {
  log: {
    header: 'Log a return',
    packages: 'Which packages are you returning?',
    counts: 'How many were accepted?',
    countsHint: 'Add your own containers, and take off any that were refused.',
    submit: 'Save return',
  },
  saved: {
    header: 'Return saved',
    message: 'The deposit is yours, and the containers go round again.',
    reportPrompt: 'Is the point working? Tell others',
  },
  history: {
    header: 'Return history',
    total: 'Deposit returned in total',
    weight: 'about {{weight}}',
    otherPoint: 'Return point',
    emptyTitle: 'No returns yet',
    emptyMessage: 'Log what you hand in and watch the deposit add up.',
    findMachine: 'Find a return point',
  },
};
