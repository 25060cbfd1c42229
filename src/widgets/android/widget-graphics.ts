import type { LucideIconData } from 'lucide-react-native';
import { __iconData as brain } from 'lucide-react-native/icons/brain';
import { __iconData as calendarCheck } from 'lucide-react-native/icons/calendar-check';
import { __iconData as check } from 'lucide-react-native/icons/check';
import { __iconData as dumbbell } from 'lucide-react-native/icons/dumbbell';
import { __iconData as footprints } from 'lucide-react-native/icons/footprints';
import { __iconData as heartPulse } from 'lucide-react-native/icons/heart-pulse';
import { __iconData as moon } from 'lucide-react-native/icons/moon';
import { __iconData as scale } from 'lucide-react-native/icons/scale';
import { __iconData as users } from 'lucide-react-native/icons/users';

import type { Domain } from '@/lib/content/taxonomy';
import type { WidgetColors } from '@/widgets/widget-colors';

import type { WidgetSize } from './widget-frame';

type IconName = Domain | 'done' | 'checkIn';

const ICONS: Record<IconName, LucideIconData> = {
  strength: dumbbell,
  balance: scale,
  walking: footprints,
  endurance: heartPulse,
  recovery: moon,
  mind: brain,
  connection: users,
  done: check,
  checkIn: calendarCheck,
};

/** Returns one of the app's icons as SVG markup, because a widget cannot render React Native views. */
export function createIconSvg(iconName: IconName, color: string): string {
  const elements = ICONS[iconName].node.map(([tagName, attributes]) => {
    const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${String(value)}"`);
    return `<${tagName} ${pairs.join(' ')}/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}"
    stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`;
}

/** Returns a sunrise over three hills. Its bottom edge has the color `colors.nearHill`. */
export function createLandscapeSvg({ width, height }: WidgetSize, colors: WidgetColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${colors.skyTop}"/>
      <stop offset="0.45" stop-color="${colors.skyMiddle}"/>
      <stop offset="0.9" stop-color="${colors.horizon}"/>
    </linearGradient>
    <rect width="${width}" height="${height * 0.75}" fill="url(#sky)"/>
    <circle cx="${width * 0.72}" cy="${height * 0.52}" r="${Math.min(width, height) * 0.2}" fill="${colors.sun}"/>
    <g transform="scale(${width / 100} ${height / 100})">
      <path d="M0 58C14 42 28 44 44 56S80 70 100 56V96H0Z" fill="${colors.farHill}"/>
      <path d="M0 70C18 82 36 74 54 70S86 74 100 70V98H0Z" fill="${colors.middleHill}"/>
      <path d="M0 90C22 80 44 84 64 88S90 90 100 85V101H0Z" fill="${colors.nearHill}"/>
    </g>
  </svg>`;
}
