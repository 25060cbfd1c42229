import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Fragment, type ReactNode } from 'react';

import { type ColoredIcon, METRIC_ICONS } from '@/components/icons';
import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { ListCard } from '@/components/ui/list-card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type {
  DoctorSummary,
  SummaryBlock,
  SummarySectionKey,
  SummaryTable,
} from '@/lib/domain/reports/doctor-summary-model';

const SECTION_ICONS: Record<SummarySectionKey, ColoredIcon> = {
  safety: { icon: ShieldAlert, color: 'critical' },
  checks: METRIC_ICONS.balance4,
  habits: METRIC_ICONS.activityDays,
  goals: { icon: Flag, color: 'primary' },
  question: { icon: MessageCircle, color: 'connection' },
};

/** A table is too wide for a phone, so each cell becomes a line under its row's label. */
function TablePreview({ cellHeadings, rows }: SummaryTable): ReactNode {
  return rows.map(({ label, cells }, rowIndex) => {
    const lines = cells.map(({ text, detail }, cellIndex) =>
      [cellHeadings[cellIndex], detail ? `${text} (${detail})` : text].join(': '),
    );
    return (
      <Fragment key={rowIndex}>
        <Divider />
        <Column gap="none" {...getGroupProps(joinLabel(label, ...lines))}>
          <Text variant="label">{label}</Text>
          <Text variant="secondary">{lines.join('\n')}</Text>
        </Column>
      </Fragment>
    );
  });
}

function BlockPreview({ block }: { block: SummaryBlock }): ReactNode {
  switch (block.kind) {
    case 'paragraph':
      return <Text>{block.text}</Text>;
    case 'caption':
      return (
        <>
          <Divider />
          <Text variant="secondary">{block.text}</Text>
        </>
      );
    case 'table':
      return <TablePreview {...block} />;
    case 'figures':
      return block.figures.map(({ label, value }) => (
        <Row key={label} spaced gap="xs" {...getGroupProps(`${label}: ${value}`)}>
          <Text variant="secondary">{label}</Text>
          <Text variant="label">{value}</Text>
        </Row>
      ));
  }
}

/** The content of the PDF in the same order, at the user's text size. */
export function DoctorSummaryPreview({ summary }: { summary: DoctorSummary }): ReactNode {
  return (
    <Section title="What the PDF contains">
      <ListCard icon={FileText} color="mind" title={summary.title} subtitle={summary.subtitle} />
      {summary.sections.map(({ key, title, blocks, isHighlighted }) => (
        <Card key={key} tint={isHighlighted ? SECTION_ICONS[key].color : undefined}>
          <CardHeader {...SECTION_ICONS[key]} title={title} />
          {blocks.map((block, index) => (
            <BlockPreview key={index} block={block} />
          ))}
        </Card>
      ))}
      <Card>
        <CardHeader icon={BookOpen} color="recovery" title="Sources and notice" />
        {[...summary.citations, summary.disclaimer].map((text) => (
          <Text key={text} variant="secondary">
            {text}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
