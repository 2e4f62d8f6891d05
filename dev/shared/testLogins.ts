/** The demo accounts. `id` is the Auth uid and the preview's `login` parameter. */
export const TEST_LOGINS = [
  { id: 'ola', name: 'Ola', role: 'Giver', email: 'ola@example.com' },
  { id: 'kuba', name: 'Kuba', role: 'Collector', email: 'kuba@example.com' },
  {
    id: 'cafe',
    name: 'Kawiarnia Dobra',
    role: 'Business',
    email: 'cafe@example.com',
  },
  { id: 'marta', name: 'Marta', role: 'Moderator', email: 'marta@example.com' },
] as const;
