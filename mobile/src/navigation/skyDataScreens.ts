import { ForecastEditorScreen } from '@/screens/admin/ForecastEditorScreen';
import { ForecastImportScreen } from '@/screens/admin/ForecastImportScreen';
import { OrbitEditorScreen } from '@/screens/admin/OrbitEditorScreen';
import { IssPassesScreen } from '@/screens/sky/IssPassesScreen';

export const skyDataScreens = {
  IssPasses: IssPassesScreen,
  ForecastEditor: ForecastEditorScreen,
  ForecastImport: ForecastImportScreen,
  OrbitEditor: OrbitEditorScreen,
};
