import type {Permission} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {checklist} from '../../constants/strings/dashboard';
import {colors, radii, spacing} from '../../constants/theme';
import {getSetting, putSetting} from '../../database/settings';
import {useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useIsWide} from '../../hooks/useWindowSize';
import {useMemberProfiles} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useAccess, useBusiness} from '../../hooks/useSessionState';

const HIDDEN_SETTING_KEY = 'isChecklistHidden';

interface Step {
  route: keyof typeof checklist.steps;
  permission: Permission;
  isDone: boolean;
}

/** Returns the steps that the member can take; none while the team loads. */
function useSteps(): Step[] {
  const can = useAccess();
  const profiles = useMemberProfiles();
  const hasAddress = useBusiness(business => business.address !== null);
  const hasProducts = useBusiness(business => business.changeSeqByCollection.products !== undefined);
  const steps: Step[] = [
    {route: 'Settings', permission: 'administer', isDone: hasAddress},
    {route: 'ProductEditor', permission: 'editProducts', isDone: hasProducts},
    {route: 'Team', permission: 'administer', isDone: profiles.length > 1},
    {route: 'OverridePin', permission: 'override', isDone: profiles.some(profile => profile.hasPin)},
  ];
  return profiles.length === 0 ? [] : steps.filter(step => can(step.permission));
}

function StepRow({route, isDone}: Step): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const {title, detail} = checklist.steps[route];
  return (
    <Row gap="none" style={[styles.step, isWide && styles.wideStep]}>
      <Touchable
        aria-label={isDone ? `${title}, ${checklist.done}` : title}
        onPress={() => (route === 'ProductEditor' ? navigation.navigate(route, {}) : navigation.navigate(route))}
        style={styles.stepButton}>
        <Icon name={isDone ? 'check-circle' : 'circle-outline'} size={24} color={isDone ? 'success' : 'primary'} />
        <Column gap="none" isFlexible>
          <AppText weight="medium" color={isDone ? 'textSecondary' : 'text'}>
            {title}
          </AppText>
          <AppText size="caption" color="textSecondary">
            {detail}
          </AppText>
        </Column>
      </Touchable>
      {route === 'ProductEditor' && !isDone && (
        <Button
          variant="text"
          label={checklist.import}
          onPress={() => navigation.navigate('Import', {type: 'products'})}
        />
      )}
    </Row>
  );
}

/** Shows until every step is done, or until someone hides it on this device. */
export function SetUpChecklist(): ReactElement | null {
  const {database} = useSession();
  const isWide = useIsWide();
  const steps = useSteps();
  const {data: isHidden = true} = useLocalQuery(
    [HIDDEN_SETTING_KEY],
    ['settings'],
    async sql => (await getSetting<boolean>(sql, HIDDEN_SETTING_KEY)) ?? false,
  );
  const hideChecklist = useAction(checklist.hideAction, () =>
    database.transact(transaction => putSetting(transaction, HIDDEN_SETTING_KEY, true)),
  );
  const doneCount = steps.filter(step => step.isDone).length;
  if (isHidden || doneCount === steps.length) {
    return null;
  }
  const accessory = (
    <Row gap="xs" style={styles.accessory}>
      <AppText size="caption" color="textSecondary">
        {checklist.progress(doneCount, steps.length)}
      </AppText>
      <IconButton icon="close" label={checklist.hide} onPress={hideChecklist.run} />
    </Row>
  );
  return (
    <Card title={checklist.title} accessory={accessory}>
      <Column gap="sm" style={isWide && styles.grid}>
        {steps.map(step => (
          <StepRow key={step.route} {...step} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  accessory: {marginVertical: -spacing.md, marginRight: -spacing.md},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  step: {paddingRight: spacing.xs, borderRadius: radii.control, backgroundColor: colors.primaryTint},
  wideStep: {flexGrow: 1, flexBasis: '40%'},
  stepButton: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md},
});
