import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { RootStackParamList } from '../routes/types';

export const useAppNavigation = useNavigation<NavigationProp<RootStackParamList>>;
