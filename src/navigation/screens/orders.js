import { HoldEditorScreen } from '#src/app/orders/hold-editor.jsx';
import { OrderEditorScreen } from '#src/app/orders/order-editor.jsx';
import { OrdersScreen } from '#src/app/orders/orders.jsx';
import { unlessTooOld } from '#src/components/versions/update-needed.jsx';
import { routes } from '#src/navigation/routes.js';

export const ordersScreens = [
  { name: routes.orders, component: unlessTooOld(OrdersScreen) },
  { name: routes.orderEditor, component: unlessTooOld(OrderEditorScreen), supervisorOnly: true },
  { name: routes.holdEditor, component: HoldEditorScreen },
];
