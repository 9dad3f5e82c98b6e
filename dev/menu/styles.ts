import { StyleSheet } from 'react-native';

import { PALETTES } from '@/theme/palette';

const colors = PALETTES.dark;

export const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 12,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.accent,
    opacity: 0.7,
  },
  backdrop: { flex: 1, justifyContent: 'center', padding: 16, backgroundColor: '#0008' },
  panel: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    maxHeight: '85%',
    borderRadius: 20,
    backgroundColor: colors.background,
  },
  panelContent: { gap: 16, padding: 20 },
  title: { color: colors.text, fontSize: 20, fontWeight: '700' },
  sectionTitle: { marginBottom: 8, color: colors.textSecondary, fontSize: 13 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: 12,
    backgroundColor: colors.surfaceVariant,
  },
  selectedOption: { backgroundColor: colors.primary },
  optionLabel: { color: colors.text, fontSize: 15 },
  selectedOptionLabel: { color: colors.onPrimary },
});
