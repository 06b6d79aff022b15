import { TEXT } from '../../constant/text';
import AppText from '../AppText';
import Badge from '../Badge';
import ButtonRow from '../ButtonRow';

export default function CodeBadges({ codes }: { codes: string[] }) {
  return codes.length === 0 ? (
    <AppText color="textSecondary">{TEXT.billing.none}</AppText>
  ) : (
    <ButtonRow>
      {codes.map(code => (
        <Badge key={code} label={code} tone="primary" />
      ))}
    </ButtonRow>
  );
}
