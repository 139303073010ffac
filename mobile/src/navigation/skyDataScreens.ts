import { ForecastEditorScreen } from '@/screens/admin/ForecastEditorScreen';
import { OrbitEditorScreen } from '@/screens/admin/OrbitEditorScreen';
import { IssPassesScreen } from '@/screens/sky/IssPassesScreen';

export const skyDataScreens = {
  IssPasses: IssPassesScreen,
  ForecastEditor: ForecastEditorScreen,
  OrbitEditor: OrbitEditorScreen,
};
