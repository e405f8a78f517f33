import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createBasemapStyle } from '../../config/map/basemapStyle';
import { usePlatform } from '../usePlatform';
import { useMapPalette } from './useMapPalette';

/** Returns the theme's map style, which is undefined until the bundled assets are on disk. */
export function useBasemapStyle() {
  const { loadMapAssets } = usePlatform();
  const palette = useMapPalette();
  const { data: assetUrls, isError } = useQuery({
    queryKey: ['mapAssets'],
    queryFn: () => loadMapAssets(),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const mapStyle = useMemo(() => assetUrls && createBasemapStyle(palette, assetUrls), [palette, assetUrls]);
  return { mapStyle, isError };
}
