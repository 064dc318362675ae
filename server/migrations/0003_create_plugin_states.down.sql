DROP TABLE state_references, plugin_states;
