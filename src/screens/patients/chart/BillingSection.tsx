import { StyleSheet } from 'react-native';
import { Card, Divider, SectionHeader } from '../../../components';
import CodeBadges from '../../../components/billing/CodeBadges';
import { TEXT } from '../../../constant/text';
import { CODE_FIELDS, CODE_SYSTEMS } from '../../../domain/billingCodes';
import type { Patient } from '../../../domain/records';
import { spacing } from '../../../utils/theme';
import Detail, { DetailRow } from './Detail';
import { useChartVisits } from './useChartVisits';

const SEARCHED_VISIT_COUNT = 20;

/** The payer, and the codes of the latest note that has any. */
export default function BillingSection({ patient }: { patient: Patient }) {
  const visits =
    useChartVisits(patient.id, 'history', SEARCHED_VISIT_COUNT).data?.visits ??
    [];
  return (
    <>
      <SectionHeader isLarge title={TEXT.billing.title} />
      <Card style={styles.card}>
        <DetailRow>
          <Detail label={TEXT.patients.fields.payer} value={patient.payer} />
        </DetailRow>
        <Divider />
        <DetailRow>
          {CODE_SYSTEMS.map(system => (
            <Detail key={system} label={TEXT.billing.systems[system]}>
              <CodeBadges
                codes={
                  visits
                    .map(visit => visit.note?.[CODE_FIELDS[system]])
                    .find(codes => codes?.length) ?? []
                }
              />
            </Detail>
          ))}
        </DetailRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
