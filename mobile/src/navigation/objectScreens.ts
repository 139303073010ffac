import { ObjectDetailScreen } from '@/screens/sky/ObjectDetailScreen';
import { ObjectSearchScreen } from '@/screens/sky/ObjectSearchScreen';
import { TelescopeHelperScreen } from '@/screens/sky/TelescopeHelperScreen';

export const objectScreens = {
  ObjectDetail: ObjectDetailScreen,
  ObjectSearch: ObjectSearchScreen,
  TelescopeHelper: TelescopeHelperScreen,
};
