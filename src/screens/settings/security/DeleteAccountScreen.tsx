import Building from 'lucide-react-native/icons/building-2';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileX from 'lucide-react-native/icons/file-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {
  deleteAccount,
  previewDeletion,
} from '../../../actions/account/accountActions';
import {
  ActionBar,
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
} from '../../../components';
import CodeForm from '../../../components/auth/CodeForm';
import PageIntro from '../../../components/onboarding/PageIntro';
import ServerQueryView from '../../../components/ServerQueryView';
import { TEXT } from '../../../constant/text';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppDispatch } from '../../../redux/hooks';
import { useSubscription } from '../subscription/useSubscription';
import ExportRow from './ExportRow';
import { useCodeStep } from './useCodeStep';

const text = TEXT.security.deletion;

function HandoverNotice() {
  const navigation = useAppNavigation();
  return (
    <>
      <EmptyState icon={Building} tone="warning" {...text.needsAdmin} />
      <ActionBar isPlain>
        <Button
          label={text.openOrganization}
          onPress={() => navigation.replace('Organization')}
        />
      </ActionBar>
    </>
  );
}

function Consequences({ outcome }: { outcome: 'none' | 'kept' | 'deleted' }) {
  const { access } = useSubscription();
  return (
    <ScreenScroll>
      <PageIntro title={text.introTitle} message={text.introMessage} />
      <ListGroup>
        <ListRow {...text.records} icon={FileX} tone="danger" />
        <ListRow {...text.phones} icon={Smartphone} tone="danger" />
        {outcome !== 'none' && (
          <ListRow
            {...text.organization[outcome]}
            icon={Building}
            tone={outcome === 'kept' ? 'info' : 'danger'}
          />
        )}
      </ListGroup>
      {access === 'active' && (
        <Banner tone="warning" icon={CreditCard} {...text.activePlan} />
      )}
      <ListGroup>
        <ExportRow subtitle={text.exportHint} />
      </ListGroup>
    </ScreenScroll>
  );
}

export default function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const query = useServerQuery(previewDeletion);
  const { email, isCodeSent, isSending, sendCode, onBack } = useCodeStep();
  return (
    <ScreenLayout>
      <ScreenHeader onBack={onBack} />
      {isCodeSent ? (
        <CodeForm
          email={email}
          submitLabel={text.confirm}
          isDestructive
          errorMessages={text.errors}
          onSubmit={code => dispatch(deleteAccount(code))}
        />
      ) : (
        <ServerQueryView query={query}>
          {({ organizationOutcome }) =>
            organizationOutcome === 'needs_admin' ? (
              <HandoverNotice />
            ) : (
              <>
                <Consequences outcome={organizationOutcome} />
                <ActionBar>
                  <Button
                    label={text.sendCode}
                    variant="destructive"
                    isLoading={isSending}
                    onPress={sendCode}
                  />
                </ActionBar>
              </>
            )
          }
        </ServerQueryView>
      )}
    </ScreenLayout>
  );
}
