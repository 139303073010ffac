import { JournalScreen } from '@/screens/community/JournalScreen';
import { JournalEditorScreen } from '@/screens/community/JournalEditorScreen';

export const journalScreens = {
  Journal: JournalScreen,
  JournalEditor: JournalEditorScreen,
};
