import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenAlert() {
  const navigation = useNavigation();
  return useCallback((alertId) => navigation.navigate('AlertDetail', { alertId }), [navigation]);
}
