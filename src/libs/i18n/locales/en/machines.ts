export const machines = {
  status: {
    working: 'Working',
    full: 'Full',
    out_of_order: 'Out of order',
    unknown: 'Unknown',
    unverified: 'Unverified',
  },
  lastKnown: 'Last known: {{status}}',
  kind: { rvm: 'machine', manual: 'manual counter' },
  report: {
    title: 'How is it now?',
    buttonLabel: 'Report: {{status}}',
    accepted: 'Thank you. Your report is live.',
    outvoted:
      'We saved your report. The status stays "{{status}}", because more people reported that in the last 30 minutes.',
    cooldown: 'You can report this point again in {{duration}}.',
  },
};
