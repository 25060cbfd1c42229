import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { FeatureCard } from '@/components/billing/feature-card';
import { DoctorSummaryCard } from '@/components/reports/doctor-summary-card';
import { EffortCard } from '@/components/reports/effort-card';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { TabScreen } from '@/components/ui/tab-screen';
import { TwoPanes } from '@/components/ui/two-panes';
import { summarizeEffort } from '@/lib/domain/reports/effort';
import { formatPeriod, getReportPeriod } from '@/lib/domain/reports/report-period';
import { useUser } from '@/lib/state/context';

export default function ReportsScreen(): ReactNode {
  const { records, weekStart } = useUser();
  const week = getReportPeriod('week', weekStart);

  return (
    <TabScreen title="Reports" subtitle={`This week, ${formatPeriod(week)}`}>
      <TwoPanes
        start={
          <>
            <EffortCard period={week} effort={summarizeEffort(records, week)} />
            <Section title="Look back">
              <ListCard
                icon={CalendarRange}
                title="Weekly summary"
                subtitle="What you did and what’s next"
                onPress={() => router.navigate('/report/week')}
              />
              <FeatureCard
                feature="monthlyReport"
                icon={CalendarDays}
                color="balance"
                subtitle="Your scores over time"
                path="/report/month"
              />
            </Section>
          </>
        }
        end={
          <>
            <Section title="Share">
              <DoctorSummaryCard />
              <FeatureCard
                feature="familyCard"
                icon={Heart}
                color="endurance"
                subtitle="Your goals and effort"
                path="/report/family"
              />
            </Section>
            <Section title="Your data">
              <FeatureCard
                feature="export"
                icon={Download}
                color="walking"
                subtitle="Spreadsheet or JSON"
                path="/export"
              />
              <ListCard
                icon={Smartphone}
                color="recovery"
                title="Backup and restore"
                subtitle="For moving to a new phone"
                onPress={() => router.navigate('/settings/backup')}
              />
            </Section>
          </>
        }
      />
    </TabScreen>
  );
}
