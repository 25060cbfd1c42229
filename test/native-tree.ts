import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const REQUIRED_STATES = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};

const isHostElement = (element: ReactTestInstance) => typeof element.type === 'string';
const getRole = ({ props }: ReactTestInstance) => props.role ?? props.accessibilityRole;
const getLabel = ({ props }: ReactTestInstance) => props['aria-label'] ?? props.accessibilityLabel;

export function listHostAncestors({ parent }: ReactTestInstance): ReactTestInstance[] {
  if (!parent) return [];
  return isHostElement(parent) ? [parent, ...listHostAncestors(parent)] : listHostAncestors(parent);
}

export function listHostElements(root: ReactTestInstance = screen.UNSAFE_root) {
  return root.findAll(isHostElement);
}

/** Returns a function that lists the host elements that have mounted or rendered since this call. */
export function trackRenders(root?: ReactTestInstance) {
  const previousProps = new Set(listHostElements(root).map(({ props }) => props));
  return () => listHostElements(root).filter(({ props }) => !previousProps.has(props));
}

function findControlFault(control: ReactTestInstance) {
  const requiredState = REQUIRED_STATES[getRole(control)];
  if (!getRole(control)) return 'has no role';
  if (!getLabel(control)) return 'has no label';
  if (requiredState && control.props.accessibilityState?.[requiredState] === undefined)
    return `has no ${requiredState} state`;
  // A screen reader does not enter an accessible element.
  return listHostAncestors(control).some(({ props }) => props.accessible)
    ? 'is inside an accessible element'
    : null;
}

function findElementFault(element: ReactTestInstance) {
  if (element.props.onClick) return findControlFault(element);
  if (element.type === 'TextInput' || (element.type === 'View' && element.props.accessible))
    return getLabel(element) ? null : 'has no label';
  if (element.type === 'RNSVGSvgView')
    return listHostAncestors(element).some(getLabel) ? null : 'has no text equivalent';
  if (element.type !== 'Text') return null;
  return element.props.numberOfLines || element.props.allowFontScaling === false
    ? 'is truncated or does not scale'
    : null;
}

/** Lists what a screen reader user would miss on the visible screen. */
export function findAccessibilityFaults() {
  const faults = listHostElements().flatMap((element) => {
    const fault = findElementFault(element);
    return fault && !isHiddenFromAccessibility(element)
      ? [`${element.type} "${getLabel(element)}" ${fault}`]
      : [];
  });
  return screen.queryAllByRole('heading').length > 0
    ? faults
    : [...faults, 'The screen has no heading'];
}
