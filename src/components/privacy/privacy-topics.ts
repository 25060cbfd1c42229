import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';

import type { ColoredIcon } from '@/components/icons';

export interface PrivacyTopic extends ColoredIcon {
  title: string;
  text: string;
}

export const STORAGE_TOPICS: readonly PrivacyTopic[] = [
  {
    icon: Smartphone,
    color: 'balance',
    title: 'What you enter',
    text: 'Your profile, goals, checks, check-ins, safety answers and actions are saved inside Spryway on this phone. So are your scores.',
  },
  {
    icon: HeartPulse,
    color: 'endurance',
    title: 'Health data',
    text: 'If you allow it, Spryway reads your steps, walking speed, sleep, resting heart rate and flights climbed. It keeps one number a day for each, to work out your scores and trends. It never changes your health app.',
  },
  {
    icon: MessageCircle,
    color: 'mind',
    title: 'Coach messages',
    text: 'The coach runs on this phone. Your questions and its answers are saved here and sent nowhere.',
  },
  {
    icon: CloudOff,
    color: 'recovery',
    title: 'No cloud copy',
    text: 'Your records are left out of iCloud and Google backups, so a new phone starts empty. To bring them along, save a backup file in Settings.',
  },
];

export const CONTROL_TOPICS: readonly PrivacyTopic[] = [
  {
    icon: Share2,
    color: 'connection',
    title: 'Sharing',
    text: 'A report or backup file leaves this phone only when you share it. Anyone who has the file can read it.',
  },
  {
    icon: LayoutGrid,
    color: 'walking',
    title: 'Widgets and reminders',
    text: 'They never show a score, a status or a symptom. A widget shows your action and the days you did it. An iPhone backup may include what the widget shows.',
  },
  {
    icon: CreditCard,
    color: 'primary',
    title: 'Payments',
    text: 'Your app store handles Spryway Pro. It gets none of your health data, and we never see your card.',
  },
  {
    icon: Trash,
    color: 'critical',
    title: 'Deleting',
    text: 'Your data stays until you choose “Delete all data” in Settings or remove the app. Copies you have shared stay where you sent them.',
  },
];
