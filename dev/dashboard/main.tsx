import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { renderPage } from '../renderPage';
import { DevelopmentServer } from '../server/DevelopmentServer';
import { Dashboard } from './Dashboard';
import './layout.css';
import './controls.css';

renderPage(
  <QueryClientProvider client={new QueryClient()}>
    <Dashboard server={new DevelopmentServer(location.origin)} />
  </QueryClientProvider>,
);
