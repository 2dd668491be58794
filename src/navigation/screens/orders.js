import { HoldEditorScreen } from '#src/app/orders/hold-editor.jsx';
import { OrderEditorScreen } from '#src/app/orders/order-editor.jsx';
import { OrdersScreen } from '#src/app/orders/orders.jsx';
import { routes } from '#src/navigation/routes.js';

export const ordersScreens = [
  { name: routes.orders, component: OrdersScreen },
  { name: routes.orderEditor, component: OrderEditorScreen, supervisorOnly: true },
  { name: routes.holdEditor, component: HoldEditorScreen },
];
