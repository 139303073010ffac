export const eventArtColors = {
  zenith: '#0A1230',
  horizon: { talk: '#4A4480', workshop: '#2F5575', stargazing: '#9A6C72' },
  farSilhouette: '#1B2248',
  nearSilhouette: '#101733',
} as const;
