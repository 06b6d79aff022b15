import { restoreSession } from '../../actions/auth/sessionActions';
import { Button } from '../../components';
import BrandCover from '../../components/security/BrandCover';
import { TEXT } from '../../constant/text';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

export default function LaunchScreen() {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(
    state => state.auth.status === 'restoreFailed',
  );
  return hasFailed ? (
    <BrandCover {...TEXT.common.loadError}>
      <Button
        label={TEXT.common.tryAgain}
        variant="accent"
        onPress={() => dispatch(restoreSession())}
      />
    </BrandCover>
  ) : (
    <BrandCover />
  );
}
