import type { Vaccination } from '@vetpractice/contract/vaccinations';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { Column } from '@/components/layout';
import { measure, space } from '@/constants';

import { DoseCard } from './DoseCard';

interface FoldedDosesProps {
  title: string;
  doses: Vaccination[];
  onMistake?: (dose: Vaccination) => void;
}

export function FoldedDoses({ title, doses, onMistake }: FoldedDosesProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (doses.length === 0) return null;
  return (
    <Column gap="lg">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <Text variant="rowTitle" color="deepBlue">
          {title}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="deepBlue" />
      </Touchable>
      {open && doses.map((dose) => <DoseCard key={dose.id} dose={dose} onMistake={onMistake} />)}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: measure.target,
    paddingHorizontal: space.block,
  },
});
