import House from 'lucide-react-native/icons/house';
import type { Feature } from '../../navigation';
import { HomeScreen } from './home-screen';

export const home: Feature = {
  screens: { Home: { component: HomeScreen, path: '', tab: { label: 'Home', icon: House, order: 10 } } },
};
