import { combineReducers } from '@reduxjs/toolkit';

import app from './app';
import history from './history';
import permissions from './permissions';
import protection from './protection';
import resolvers from './resolvers';
import settings from './settings';
import sync from './sync';
import tools from './tools';

export default combineReducers({ app, history, permissions, protection, resolvers, settings, sync, tools });
