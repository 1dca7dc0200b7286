import type { Appointment } from '@vetpractice/contract/booking';
import { dateAt, dateSchema } from '@vetpractice/contract/time';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common';
import { TabPage } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { FirstSteps } from '@/features/practice/components/FirstSteps';
import { useFormat, useNow, useStableCallback, useStaffPractice } from '@/hooks';

import { BoardHeader, showDay } from '../components/board/BoardHeader';
import { CallSheet } from '../components/board/CallSheet';
import { MoreSheet } from '../components/board/MoreSheet';
import { type RowAction, VisitRow } from '../components/board/VisitRow';
import { WalkInSheet } from '../components/board/WalkInSheet';
import { useBoard } from '../hooks/useBoard';
import { useDeskActions } from '../hooks/useDeskActions';
import { type BoardRow, boardRows } from '../services/boardRows';

type OpenSheet = { kind: 'walkIn' } | { kind: 'call' | 'more'; visit: Appointment };

// Not by lane: a row that changes lanes keeps its cell, and with it the keyboard's focus.
const rowType = (row: BoardRow): string => (row.visit ? 'visit' : 'heading');

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const practice = useStaffPractice();
  const now = useNow();
  const today = dateAt(now, practice.offsets);
  const date = dateSchema.safeParse(useLocalSearchParams().date).data ?? today;
  const { query, reloadRow } = useBoard(practice, date);
  const rows = useMemo(() => boardRows(query.items, now), [query.items, now]);
  const act = useDeskActions(practice, reloadRow);
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);

  const onAction = useStableCallback((action: RowAction, visit: Appointment) => {
    if (action === 'more') setSheet({ kind: 'more', visit });
    else if (action === 'call' || action === 'callAgain') setSheet({ kind: 'call', visit });
    else act(action, visit);
  });

  const renderRow = (row: BoardRow): ReactElement =>
    row.visit ? (
      <VisitRow
        visit={row.visit}
        lane={row.lane}
        position={row.position}
        time={format.time(row.visit.start, practice.offsets)}
        onAction={onAction}
      />
    ) : (
      <Section title={`${t(`checkin.lanes.${row.lane}`)} · ${row.count}`} />
    );

  const zone = format.zone(now, practice);
  const addWalkIn = (): void => {
    showDay(today, today);
    setSheet({ kind: 'walkIn' });
  };
  return (
    <TabPage
      scroll={false}
      title={format.day(date, today) + (zone ? ` (${zone})` : '')}
      action={{ icon: 'add', label: t('checkin.walkIn.title'), onPress: addWalkIn }}
    >
      <PagedList
        query={query}
        items={rows}
        getItemType={rowType}
        renderItem={renderRow}
        header={<BoardHeader date={date} today={today} />}
        footer={query.data && rows.length === 0 && date === today && <FirstSteps />}
        empty={{
          icon: 'cafe-outline',
          title: t('checkin.board.emptyTitle'),
          message: t('checkin.board.emptyText'),
        }}
      />
      {sheet?.kind === 'walkIn' && <WalkInSheet onClose={close} />}
      {sheet?.kind === 'more' && <MoreSheet visit={sheet.visit} onAction={act} onClose={close} />}
      {sheet?.kind === 'call' && (
        <CallSheet
          visit={sheet.visit}
          onClose={() => {
            close();
            reloadRow(sheet.visit.id);
          }}
        />
      )}
    </TabPage>
  );
}
