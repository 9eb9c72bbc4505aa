import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 3000 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./FakeBottomSheet'));

// FlashList renders no row until it has measured a native view.
jest.mock('@shopify/flash-list', () => {
  const { FlatList } = jest.requireActual('react-native');
  return {
    FlashList: (props: object) => (
      <FlatList
        {...props}
        initialNumToRender={50}
        maintainVisibleContentPosition={undefined}
        stickyHeaderIndices={undefined}
      />
    ),
  };
});
