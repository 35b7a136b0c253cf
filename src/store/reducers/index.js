import { combineReducers } from '@reduxjs/toolkit';

import app from './app';
import history from './history';
import protection from './protection';
import resolvers from './resolvers';
import settings from './settings';
import sync from './sync';
import tools from './tools';

export default combineReducers({ app, history, protection, resolvers, settings, sync, tools });
