import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RouteParams } from '@/core/navigation';

export const Stack = createNativeStackNavigator<RouteParams>();
