-- Runs in ardour7-lua. Each input line is a call of one of the global functions below. Its result is printed as JSON.

-- The id in float.preset.
local EXPORT_PRESET_ID = "3f0c1c62-7d54-4b0e-9a53-6d1f2f8b7c11"
local TICKS_PER_BEAT = 1920

local function find_track(track_name)
  local route = Session:route_by_name(track_name)
  assert(not route:isnil(), "no track is named " .. track_name)
  return route
end

local function find_insert(track_name, plugin_index)
  return find_track(track_name):nth_plugin(plugin_index):to_insert()
end

local function convert_to_beats(tick_count)
  return Temporal.Beats(tick_count // TICKS_PER_BEAT, tick_count % TICKS_PER_BEAT)
end

function create_project(directory, sample_rate)
  assert(create_session(directory, "project", sample_rate))
end

local function close_project()
  collectgarbage()
  close_session()
end

function save_and_close_project()
  assert(Session:save_state("", false, false, false, false, false) == 0)
  close_project()
end

function open_project(directory)
  assert(load_session(directory, "project"))
end

function add_track(track_name)
  local midi_input = ARDOUR.ChanCount(ARDOUR.DataType("midi"), 1)
  local stereo_output = ARDOUR.ChanCount(ARDOUR.DataType("audio"), 2)
  Session:new_midi_track(midi_input, stereo_output, false, ARDOUR.PluginInfo(), nil, nil, 1, track_name,
    ARDOUR.PresentationInfo.max_order, ARDOUR.TrackMode.Normal, false, false)
end

function append_plugin(track_name, format, plugin_name)
  local plugin = ARDOUR.LuaAPI.new_plugin(Session, plugin_name, ARDOUR.PluginType[format], "")
  assert(not plugin:isnil(), "cannot load " .. plugin_name)
  local track, index = find_track(track_name), 0
  while not track:nth_plugin(index):isnil() do
    index = index + 1
  end
  assert(track:add_processor_by_index(plugin, index, nil, true) == 0)
end

-- Each note is {start tick, length in ticks, pitch}.
function add_region(track_name, frame_count, notes)
  local track = find_track(track_name):to_track()
  local region = track:bounce_range(0, frame_count, ARDOUR.InterThreadInfo(), ARDOUR.LuaAPI.nil_proc(), false, track_name, false)
  track:playlist():add_region(region, Temporal.timepos_t(0), 1, false)
  local model = region:to_midiregion():midi_source(0):model()
  local command = model:new_note_diff_command("add notes")
  for _, note in ipairs(notes) do
    command:add(ARDOUR.LuaAPI.new_noteptr(0, convert_to_beats(note[1]), convert_to_beats(note[2]), note[3], 127))
  end
  model:apply_command(Session, command)
end

function set_parameter(track_name, plugin_index, parameter_index, value)
  assert(ARDOUR.LuaAPI.set_plugin_insert_param(find_insert(track_name, plugin_index), parameter_index, value))
end

function get_parameter(track_name, plugin_index, parameter_index)
  return (ARDOUR.LuaAPI.get_plugin_insert_param(find_insert(track_name, plugin_index), parameter_index, false))
end

-- Each point is {frame, value}.
function automate_parameter(track_name, plugin_index, parameter_index, points)
  local insert = find_insert(track_name, plugin_index)
  local parameter = Evoral.Parameter(ARDOUR.AutomationType.PluginAutomation, 0, parameter_index)
  local control = insert:to_automatable():automation_control(parameter, false)
  for _, point in ipairs(points) do
    control:alist():editor_add(Temporal.timepos_t(point[1]), point[2], false)
  end
  control:set_automation_state(ARDOUR.AutoState.Play)
end

-- Returns the latency for which Ardour compensates.
function get_latency(track_name)
  return find_track(track_name):signal_latency()
end

function export_master(directory, frame_count)
  local export = Session:simple_export()
  export:set_name("export")
  export:set_folder(directory)
  export:set_range(0, frame_count)
  assert(export:set_preset(EXPORT_PRESET_ID) and export:check_outputs() and export:run_export())
end

for line in io.lines() do
  local result = assert(load("return " .. line))()
  io.write('{"result":', tostring(result or "null"), "}\n")
  io.flush()
end
if Session then
  close_project()
end
