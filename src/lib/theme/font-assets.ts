import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';

import type { FONT_FAMILIES } from './typography';

export const FONT_ASSETS: Record<(typeof FONT_FAMILIES)[keyof typeof FONT_FAMILIES], number> = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  JetBrainsMono_600SemiBold,
  Outfit_600SemiBold,
  Outfit_700Bold,
};
