export const widgets = {
  nothingPlanned: "Nothing planned. That's allowed.",
  nothingLeft: "That's everything. Time for a soak.",
  openForMore: "Open Soak to see what's next.",
  summary: '{{title}}, {{fruit}} fruit. Open Soak',
  tick: 'Mark done: {{task}}',
} as const;
