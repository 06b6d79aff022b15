import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Commands } from 'react-native-maps/src/specs/NativeComponentMapView';
import NativeMapView from '../../../src/services/native/NativeMapView';
import {
  DARK_THEME,
  LIGHT_THEME,
  ThemeContext,
} from '../../../src/utils/theme';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const FOCUS = { lat: 39.3, lng: -76.6, latSpan: 0.1, lngSpan: 0.2 };
const NATIVE_REGION = {
  latitude: 39.3,
  longitude: -76.6,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};

function buildMap(props, theme = LIGHT_THEME) {
  return (
    <ThemeContext.Provider value={theme}>
      <NativeMapView focus={FOCUS} onRegionChange={() => {}} {...props} />
    </ThemeContext.Provider>
  );
}

const getHostView = name => screen.UNSAFE_getByType(name);
const emitMapEvent = (name, nativeEvent = {}) =>
  fireEvent(getHostView('RNMapsMapView'), name, { nativeEvent });

function listCameraLatitudes() {
  return Commands.animateToRegion.mock.calls.map(
    ([, json]) => JSON.parse(json).latitude,
  );
}

beforeEach(() => {
  jest.spyOn(Commands, 'animateToRegion').mockReset();
});

test('a focus set before the map is ready is applied once it is', () => {
  render(buildMap());
  screen.update(buildMap({ focus: { ...FOCUS, lat: 40 } }));

  emitMapEvent('mapReady');

  expect(listCameraLatitudes()).toEqual([40]);
});

test('only a new focus moves the camera', () => {
  render(buildMap());
  emitMapEvent('mapReady');

  screen.update(buildMap({ bottomInset: 100 }));
  screen.update(buildMap({ focus: { ...FOCUS, lat: 40 } }));

  expect(listCameraLatitudes()).toEqual([39.3, 40]);
});

test('the region is reported when the camera comes to rest', () => {
  const onRegionChange = jest.fn();
  render(buildMap({ onRegionChange }));

  emitMapEvent('regionChangeComplete', { region: NATIVE_REGION });

  expect(onRegionChange.mock.calls).toEqual([[FOCUS]]);
});

test('an empty region is not reported', () => {
  const onRegionChange = jest.fn();
  render(buildMap({ onRegionChange }));
  const region = {
    latitude: 0,
    longitude: 0,
    latitudeDelta: 0,
    longitudeDelta: 0,
  };

  emitMapEvent('regionChangeComplete', { region });

  expect(onRegionChange).not.toHaveBeenCalled();
});

test('a tap on a marker calls its handler', () => {
  const onPress = jest.fn();
  const marker = {
    key: 'a',
    coordinate: FOCUS,
    label: 'Stop 1',
    view: <Text>1</Text>,
    width: 44,
    height: 44,
    onPress,
  };
  render(buildMap({ markers: [marker] }));
  emitMapEvent('mapReady');

  fireEvent.press(screen.getByLabelText('Stop 1'), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a change of theme mounts a new map', () => {
  render(buildMap());
  const lightMap = getHostView('RNMapsMapView');

  screen.update(buildMap({}, DARK_THEME));

  expect(getHostView('RNMapsMapView')).not.toBe(lightMap);
});
