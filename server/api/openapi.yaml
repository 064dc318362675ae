openapi: 3.0.3
info:
  title: Plughop peer API
  version: '1'
  description: >-
    The HTTP routes and control messages of every Plughop host.
    docs/protocol.md defines pairing, encryption and the audio messages.

paths:
  /v1/device:
    get:
      operationId: getDeviceInfo
      summary: Describes the host. An unpaired player also uses it as its ping.
      responses:
        '200':
          description: The host.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceInfo' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/plugins:
    get:
      operationId: listPlugins
      summary: Lists the host's plugins.
      responses:
        '200':
          description: The catalog.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PluginList' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/pairings:
    post:
      operationId: startPairing
      summary: Makes the host show a six-digit code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceIdentity' }
      responses:
        '200':
          description: The host shows the code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PairingOffer' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/pairings/{pairingId}/exchange:
    post:
      operationId: exchangePairingShares
      summary: Exchanges CPace shares. Each call consumes one attempt.
      parameters:
        - $ref: '#/components/parameters/PairingId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PairingShare' }
      responses:
        '200':
          description: The host's share.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PairingShare' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/pairings/{pairingId}/confirmation:
    post:
      operationId: confirmPairing
      summary: Proves that the player used the host's code, and stores the key.
      parameters:
        - $ref: '#/components/parameters/PairingId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PairingConfirmation' }
      responses:
        '200':
          description: The host's proof and the id of the stored key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PairingResult' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/control:
    get:
      operationId: openControlSocket
      summary: Upgrades to the encrypted WebSocket that carries PlayerMessage and HostMessage.
      parameters:
        - $ref: '#/components/parameters/KeyId'
      responses:
        '101': { description: The Noise handshake follows. }
        default: { $ref: '#/components/responses/Failure' }

  /v1/audio:
    get:
      operationId: openAudioSocket
      summary: Upgrades to the encrypted WebSocket that carries one session's audio messages.
      parameters:
        - $ref: '#/components/parameters/KeyId'
        - { name: sessionId, in: query, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '101': { description: The Noise handshake follows. }
        default: { $ref: '#/components/responses/Failure' }

components:
  parameters:
    PairingId: { name: pairingId, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    KeyId: { name: keyId, in: query, required: true, schema: { $ref: '#/components/schemas/Uuid' } }

  responses:
    Failure:
      description: The reason for the refusal.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    # Scalars

    Uuid: { type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
    Hex32: { type: string, pattern: '^[0-9a-f]{64}$', description: 32 bytes in lower-case hexadecimal. }
    PluginId:
      description: The format, a colon and the plugin's own id in that format. It does not depend on the install path.
      type: string
      minLength: 1
      maxLength: 1024
    InstanceId:
      description: >-
        A plugin instance within a session. 0 is the session's main plugin. The player chooses the id of
        each effect, and the id does not change when the chain is reordered.
      type: integer
      minimum: 0
      maximum: 65535
    Value: { type: number, format: double, description: A parameter value within the parameter's min..max. }
    EmptyBody: { type: object, properties: {}, additionalProperties: true }

    # Errors

    ErrorCode:
      type: string
      enum:
        - invalid_message
        - forbidden
        - not_found
        - not_paired
        - wrong_code
        - pairing_expired
        - rate_limited
        - limit_exceeded
        - hosting_unavailable
        - helper_required
        - plugin_not_found
        - plugin_failed
        - plugin_crashed
        - session_not_found
        - output_unavailable
        - window_unavailable
        - storage_unavailable
        - internal
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        detail:
          description: The technical cause, such as a signal or a loader's error. It is for logs, not for the user.
          type: string
          x-go-type-skip-optional-pointer: true
        remainingAttemptCount: { type: integer, description: Set with wrong_code. }
        retryAfterSeconds: { type: integer, description: Set with rate_limited. }

    # Devices and pairing

    DeviceKind: { type: string, enum: [desktop, tablet, phone] }
    InterfaceKind:
      description: How one end classifies its own network interface. Ethernet to a router is `other`.
      type: string
      enum: [cable, wifi, loopback, other]
    DeviceIdentity:
      type: object
      required: [id, name, kind]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string, minLength: 1, maxLength: 100 }
        kind: { $ref: '#/components/schemas/DeviceKind' }
    DeviceAddress:
      type: object
      required: [address, port, interfaceKind]
      properties:
        address: { type: string, maxLength: 64 }
        port: { type: integer, minimum: 1, maximum: 65535 }
        interfaceKind: { $ref: '#/components/schemas/InterfaceKind' }
    DeviceInfo:
      allOf:
        - $ref: '#/components/schemas/DeviceIdentity'
        - type: object
          required: [protocolVersion, helperPresent, interfaceKind, addresses, catalogRevision]
          properties:
            protocolVersion: { type: integer }
            helperPresent: { type: boolean }
            interfaceKind: { $ref: '#/components/schemas/InterfaceKind' }
            addresses:
              description: Every address on which the sender's endpoint listens.
              type: array
              maxItems: 32
              items: { $ref: '#/components/schemas/DeviceAddress' }
            catalogRevision: { type: string, description: Changes whenever the sender's PluginList changes. }
    PairingOffer:
      type: object
      required: [pairingId, expiresInSeconds]
      properties:
        pairingId: { $ref: '#/components/schemas/Uuid' }
        expiresInSeconds: { type: integer }
    PairingShare:
      type: object
      required: [share]
      properties:
        share: { $ref: '#/components/schemas/Hex32' }
    PairingConfirmation:
      type: object
      required: [tag]
      properties:
        tag: { $ref: '#/components/schemas/Hex32' }
    PairingResult:
      type: object
      required: [keyId, tag]
      properties:
        keyId: { $ref: '#/components/schemas/Uuid' }
        tag: { $ref: '#/components/schemas/Hex32' }

    # Catalog

    PluginKind:
      description: '`unknown` is a gated bundle that has never been read.'
      type: string
      enum: [instrument, effect, unknown]
    PluginFormat:
      description: '`shared` is a DAW channel that Plughop Share offers.'
      type: string
      enum: [lv2, vst3, clap, builtin, shared]
    PluginEntry:
      type: object
      required: [id, deviceId, name, vendor, kind, format, needsHelper, hasWindow]
      properties:
        id: { $ref: '#/components/schemas/PluginId' }
        deviceId: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        vendor: { type: string }
        kind: { $ref: '#/components/schemas/PluginKind' }
        format: { $ref: '#/components/schemas/PluginFormat' }
        needsHelper: { type: boolean }
        hasWindow: { type: boolean }
    PluginList:
      type: object
      required: [revision, isScanning, plugins]
      properties:
        revision: { type: string }
        isScanning: { type: boolean }
        hostingError: { type: string, description: Why this device cannot host plugins. Shown to the user. }
        plugins: { type: array, items: { $ref: '#/components/schemas/PluginEntry' } }

    # Parameters

    ParameterKind: { type: string, enum: [continuous, integer, toggle, choice] }
    ParameterChoice:
      type: object
      required: [value, label]
      properties:
        value: { $ref: '#/components/schemas/Value' }
        label: { type: string }
    Parameter:
      type: object
      required: [index, id, name, unit, kind, min, max, defaultValue, value, isLogarithmic]
      properties:
        index: { type: integer, description: The position in the instance's parameter list. }
        id: { type: string, description: The plugin's stable id. Stored data uses it instead of index. }
        name: { type: string }
        unit: { type: string, description: 'A symbol such as Hz, ms, s, dB, % or ct. Empty if there is none.' }
        kind: { $ref: '#/components/schemas/ParameterKind' }
        min: { $ref: '#/components/schemas/Value' }
        max: { $ref: '#/components/schemas/Value' }
        defaultValue: { $ref: '#/components/schemas/Value' }
        value: { $ref: '#/components/schemas/Value' }
        isLogarithmic: { type: boolean, description: The plugin asks for a logarithmic taper. }
        choices: { type: array, items: { $ref: '#/components/schemas/ParameterChoice' } }
        display:
          description: >-
            The plugin's own text for value. Present only if the plugin converts this parameter to and
            from text; otherwise the player formats value and unit.
          type: string
    ParameterAddress:
      type: object
      required: [instanceId, index]
      properties:
        instanceId: { $ref: '#/components/schemas/InstanceId' }
        index: { type: integer, minimum: 0 }
    ParameterChange:
      type: object
      required: [instanceId, index, value]
      properties:
        instanceId: { $ref: '#/components/schemas/InstanceId' }
        index: { type: integer, minimum: 0 }
        value: { $ref: '#/components/schemas/Value' }
        display: { type: string, description: 'As in Parameter. Only the host sets it.' }
    Frame:
      description: The frame of the session's timeline at which an event applies. Without it, the event applies at once.
      type: integer
      minimum: 0
    ParamBody:
      description: Base values, which modulation never changes. The host clamps each value to min..max.
      type: object
      required: [changes]
      properties:
        frame: { $ref: '#/components/schemas/Frame' }
        changes: { type: array, items: { $ref: '#/components/schemas/ParameterChange' } }
    ParamParseRequest:
      allOf:
        - $ref: '#/components/schemas/ParameterAddress'
        - type: object
          required: [text]
          properties:
            text: { type: string, maxLength: 256 }
    ParamParseResponse:
      type: object
      properties:
        value: { $ref: '#/components/schemas/Value' }
    ParameterSpan:
      allOf:
        - $ref: '#/components/schemas/ParameterAddress'
        - type: object
          required: [startValue, endValue]
          properties:
            startValue: { $ref: '#/components/schemas/Value' }
            endValue: { $ref: '#/components/schemas/Value' }
    ParamCurveRequest:
      type: object
      required: [spans]
      properties:
        spans: { type: array, items: { $ref: '#/components/schemas/ParameterSpan' } }
    ParameterCurve:
      allOf:
        - $ref: '#/components/schemas/ParameterAddress'
        - type: object
          required: [values]
          properties:
            values:
              description: 101 values from startValue to endValue whose displayed numbers are evenly spaced.
              type: array
              items: { $ref: '#/components/schemas/Value' }
    ParamCurveResponse:
      type: object
      required: [curves]
      properties:
        curves:
          description: Omits each span whose text is not numeric, or is already linear in the value.
          type: array
          items: { $ref: '#/components/schemas/ParameterCurve' }

    # Sessions

    Instance:
      type: object
      required: [instanceId, pluginId, name, hasWindow, latencyFrames, parameters, presetNames, presetIndex]
      properties:
        instanceId: { $ref: '#/components/schemas/InstanceId' }
        pluginId: { $ref: '#/components/schemas/PluginId' }
        name: { type: string }
        hasWindow: { type: boolean }
        latencyFrames: { type: integer }
        parameters: { type: array, items: { $ref: '#/components/schemas/Parameter' } }
        presetNames: { type: array, items: { type: string } }
        presetIndex: { type: integer, description: -1 until a preset is loaded. }
    Sound:
      description: >-
        What restores one instance. The host loads the state, then applies values, and ignores a parameter
        id that the plugin does not have. presetIndex is only reported back; the preset is not loaded.
      type: object
      required: [instanceId, pluginId, values, presetIndex]
      properties:
        instanceId: { $ref: '#/components/schemas/InstanceId' }
        pluginId: { $ref: '#/components/schemas/PluginId' }
        values:
          description: Base values by parameter id.
          type: object
          additionalProperties: { $ref: '#/components/schemas/Value' }
        presetIndex: { type: integer, minimum: -1 }
        stateHash: { $ref: '#/components/schemas/Hex32' }
        stateBlob:
          { type: string, format: byte, description: The state itself. DAW projects use it instead of stateHash. }
    OpenRequest:
      type: object
      required: [pluginId, sampleRate]
      properties:
        pluginId: { $ref: '#/components/schemas/PluginId' }
        sampleRate: { type: integer, minimum: 8000, maximum: 384000 }
        effects: { type: array, items: { $ref: '#/components/schemas/EffectSlot' } }
        sounds: { type: array, items: { $ref: '#/components/schemas/Sound' } }
        keepsNotes:
          description: A resume releases no note or pedal. The player repeats each release that the host may have missed.
          type: boolean
    OpenState: { type: string, enum: [loading, open] }
    OpenResponse:
      description: Sent twice, with `loading` and then with `open`. Only the second has the other properties.
      type: object
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/OpenState' }
        isResumed: { type: boolean, description: 'The session already existed, so effects and sounds were ignored.' }
        chain: { $ref: '#/components/schemas/ChainUpdate' }
    ChainUpdate:
      type: object
      required: [effects, instances, problems]
      properties:
        effects:
          description: The whole effects chain, in processing order.
          type: array
          items: { $ref: '#/components/schemas/EffectSlot' }
        instances:
          description: Every instance in reply to `open`; only the newly loaded ones in reply to `effects`.
          type: array
          items: { $ref: '#/components/schemas/Instance' }
        problems: { type: array, items: { $ref: '#/components/schemas/RestoreProblem' } }
    RestoreProblemKind:
      description: After `state_unavailable` the state may load later, because the host could not reach its storage.
      type: string
      enum: [state_missing, state_unavailable, effect_failed]
    RestoreProblem:
      description: A part of a sound that the host could not restore. The rest is restored.
      type: object
      required: [instanceId, kind, message]
      properties:
        instanceId: { $ref: '#/components/schemas/InstanceId' }
        kind: { $ref: '#/components/schemas/RestoreProblemKind' }
        message: { type: string }
        detail: { type: string, description: As in ErrorBody., x-go-type-skip-optional-pointer: true }
    CloseReason:
      description: After `shutdown` the player reconnects, because the host may be restarting.
      type: string
      enum: [requested, stopped_by_owner, unpaired, shutdown]
    CloseBody:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/CloseReason' }
    MidiBody:
      type: object
      required: [data]
      properties:
        frame: { $ref: '#/components/schemas/Frame' }
        data:
          description: One MIDI 1.0 channel message with its status byte.
          type: array
          minItems: 2
          maxItems: 3
          items: { type: integer, minimum: 0, maximum: 255 }
    TempoBody:
      type: object
      required: [beatsPerMinute]
      properties:
        beatsPerMinute: { type: number, format: double, minimum: 20, maximum: 300 }

    # Presets and snapshots

    PresetRequest:
      type: object
      required: [instanceId, presetIndex]
      properties:
        instanceId: { $ref: '#/components/schemas/InstanceId' }
        presetIndex: { type: integer, minimum: 0 }
    PresetResponse:
      allOf:
        - $ref: '#/components/schemas/PresetRequest'
        - type: object
          required: [changes]
          properties:
            changes: { type: array, items: { $ref: '#/components/schemas/ParameterChange' } }
    SnapshotAction:
      description: >-
        `save` stores each instance's state under slot and replies with hashes. `export` stores nothing and
        replies with blobs. `recall` restores sounds. `delete` drops the references of slot.
      type: string
      enum: [save, export, recall, delete]
    SnapshotRequest:
      type: object
      required: [action]
      properties:
        action: { $ref: '#/components/schemas/SnapshotAction' }
        slot:
          description: Required by `save` and `delete`. Its scope is the player's device and the session's main plugin.
          type: string
          pattern: '^(0|[1-9][0-9]{0,8}|last|undo)$'
        sounds:
          description: >-
            Required by `recall`, which skips a sound unless its instanceId and pluginId match an instance. With `save`,
            the sounds that were not restored, whose states the slot keeps as well.
          type: array
          items: { $ref: '#/components/schemas/Sound' }
        omitsValues:
          description: With `save`, leaves each sound's `values` empty in the reply, for a player that needs only the hashes.
          type: boolean
    SnapshotResponse:
      type: object
      required: [sounds, changes, problems]
      properties:
        sounds:
          description: After `save` and `export`. An instance whose values are its whole state has no hash or blob.
          type: array
          items: { $ref: '#/components/schemas/Sound' }
        changes:
          description: After `recall`, the parameters whose values changed.
          type: array
          items: { $ref: '#/components/schemas/ParameterChange' }
        problems: { type: array, items: { $ref: '#/components/schemas/RestoreProblem' } }

    # Knobs

    ModulationType: { type: string, enum: [none, lfo, random, follower, swell] }
    LfoShape: { type: string, enum: [sine, tri, saw, square] }
    Modulation:
      description: Holds the settings of every type, so that changing the type loses none.
      type: object
      required: [type, depth, rateHz, shape, smoothing, attackMs, releaseMs, timeMs]
      properties:
        type: { $ref: '#/components/schemas/ModulationType' }
        depth: { type: number, format: double, minimum: 0, maximum: 1 }
        rateHz: { type: number, format: double, minimum: 0.01, maximum: 50, description: For lfo and random. }
        shape: { $ref: '#/components/schemas/LfoShape' }
        smoothing: { type: number, format: double, minimum: 0, maximum: 1, description: For random. }
        attackMs: { type: number, format: double, minimum: 1, maximum: 5000, description: For follower. }
        releaseMs: { type: number, format: double, minimum: 1, maximum: 5000, description: For follower. }
        timeMs: { type: number, format: double, minimum: 1, maximum: 20000, description: For swell. }
    Knob:
      allOf:
        - $ref: '#/components/schemas/ParameterAddress'
        - type: object
          required: [slot, min, max, modulation]
          properties:
            slot: { type: integer, minimum: 0, description: The host answers limit_exceeded above 7. }
            min: { $ref: '#/components/schemas/Value' }
            max: { $ref: '#/components/schemas/Value' }
            modulation: { $ref: '#/components/schemas/Modulation' }
    KnobsBody:
      description: Replaces every knob. A modulator keeps its phase while its slot and type stay the same.
      type: object
      required: [knobs]
      properties:
        knobs: { type: array, items: { $ref: '#/components/schemas/Knob' } }

    # Effects and output

    EffectSlot:
      type: object
      required: [instanceId, pluginId, bypass]
      properties:
        instanceId: { $ref: '#/components/schemas/InstanceId' }
        pluginId: { $ref: '#/components/schemas/PluginId' }
        bypass: { type: boolean }
    EffectsRequest:
      description: Replaces the chain. If an effect fails to load, the reply is an error and the chain is unchanged.
      type: object
      required: [effects]
      properties:
        effects: { type: array, items: { $ref: '#/components/schemas/EffectSlot' } }
        sounds:
          description: Applied to the effects that this request loads.
          type: array
          items: { $ref: '#/components/schemas/Sound' }
    OutputRoute: { type: string, enum: [here, there, none] }
    OutputBody:
      type: object
      required: [route]
      properties:
        route: { $ref: '#/components/schemas/OutputRoute' }
    VolumeBody:
      type: object
      required: [gainDb]
      properties:
        gainDb: { type: number, format: double, minimum: -60, maximum: 12, description: -60 is silence. }

    # Plugin window

    WindowRequest:
      description: A session streams one window at a time. Without instanceId, the stream stops.
      type: object
      properties:
        instanceId: { $ref: '#/components/schemas/InstanceId' }
    WindowTile:
      type: object
      required: [x, y, width, height, imageUri]
      properties:
        x: { type: integer }
        y: { type: integer }
        width: { type: integer }
        height: { type: integer }
        imageUri: { type: string, pattern: '^data:image/(png|jpeg);base64,' }
    WindowFrame:
      type: object
      required: [sequence, width, height, tiles]
      properties:
        sequence: { type: integer }
        width: { type: integer }
        height: { type: integer }
        tiles:
          description: The regions that changed since the previous frame.
          type: array
          items: { $ref: '#/components/schemas/WindowTile' }
    WindowFrameAcknowledgement:
      type: object
      required: [sequence]
      properties:
        sequence: { type: integer }
    WindowPointerBody:
      description: The pointer's whole state, in the pixel coordinates of WindowFrame.
      type: object
      required: [x, y, buttonMask]
      properties:
        x: { type: integer }
        y: { type: integer }
        buttonMask: { type: integer, minimum: 0, maximum: 3, description: 1 is the left button and 2 is the right. }
        scrollSteps: { type: integer, minimum: -20, maximum: 20, description: Positive values scroll down. }
    WindowKey: { type: string, enum: [enter, backspace, delete, escape, tab, left, right, up, down] }
    WindowKeyboardBody:
      description: Types text, then presses key.
      type: object
      properties:
        text: { type: string, maxLength: 1024 }
        key: { $ref: '#/components/schemas/WindowKey' }

    # Control messages. The unions have no `discriminator`, because the zod generator turns one into
    # intersections that parse each body once per message type.

    MessageId:
      description: The player numbers its messages from 1. A reply repeats the id. An unsolicited host message has 0.
      type: integer
      minimum: 0

    PlayerMessage:
      oneOf:
        - $ref: '#/components/schemas/PlayerHelloMessage'
        - $ref: '#/components/schemas/PlayerPingMessage'
        - $ref: '#/components/schemas/PlayerListMessage'
        - $ref: '#/components/schemas/PlayerOpenMessage'
        - $ref: '#/components/schemas/PlayerCloseMessage'
        - $ref: '#/components/schemas/PlayerMidiMessage'
        - $ref: '#/components/schemas/PlayerParamMessage'
        - $ref: '#/components/schemas/PlayerParamParseMessage'
        - $ref: '#/components/schemas/PlayerParamCurveMessage'
        - $ref: '#/components/schemas/PlayerPresetMessage'
        - $ref: '#/components/schemas/PlayerSnapshotMessage'
        - $ref: '#/components/schemas/PlayerKnobsMessage'
        - $ref: '#/components/schemas/PlayerTempoMessage'
        - $ref: '#/components/schemas/PlayerEffectsMessage'
        - $ref: '#/components/schemas/PlayerOutputMessage'
        - $ref: '#/components/schemas/PlayerVolumeMessage'
        - $ref: '#/components/schemas/PlayerWindowMessage'
        - $ref: '#/components/schemas/PlayerWindowFrameMessage'
        - $ref: '#/components/schemas/PlayerWindowPointerMessage'
        - $ref: '#/components/schemas/PlayerWindowKeyboardMessage'
    PlayerHelloMessage:
      type: object
      required: [type, id, body]
      properties:
        type: { type: string, enum: [hello] }
        id: { $ref: '#/components/schemas/MessageId' }
        body: { $ref: '#/components/schemas/DeviceInfo' }
    PlayerPingMessage:
      type: object
      required: [type, id, body]
      properties:
        type: { type: string, enum: [ping] }
        id: { $ref: '#/components/schemas/MessageId' }
        body: { $ref: '#/components/schemas/EmptyBody' }
    PlayerListMessage:
      type: object
      required: [type, id, body]
      properties:
        type: { type: string, enum: [list] }
        id: { $ref: '#/components/schemas/MessageId' }
        body: { $ref: '#/components/schemas/EmptyBody' }
    PlayerOpenMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [open] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/OpenRequest' }
    PlayerCloseMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [close] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/EmptyBody' }
    PlayerMidiMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [midi] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/MidiBody' }
    PlayerParamMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [param] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/ParamBody' }
    PlayerParamParseMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [param-parse] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/ParamParseRequest' }
    PlayerParamCurveMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [param-curve] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/ParamCurveRequest' }
    PlayerPresetMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [preset] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/PresetRequest' }
    PlayerSnapshotMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [snapshot] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/SnapshotRequest' }
    PlayerKnobsMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [knobs] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/KnobsBody' }
    PlayerTempoMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [tempo] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/TempoBody' }
    PlayerEffectsMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [effects] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/EffectsRequest' }
    PlayerOutputMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [output] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/OutputBody' }
    PlayerVolumeMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [volume] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/VolumeBody' }
    PlayerWindowMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [window] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/WindowRequest' }
    PlayerWindowFrameMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [window-frame] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/WindowFrameAcknowledgement' }
    PlayerWindowPointerMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [window-pointer] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/WindowPointerBody' }
    PlayerWindowKeyboardMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [window-keyboard] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/WindowKeyboardBody' }

    HostMessage:
      oneOf:
        - $ref: '#/components/schemas/HostHelloMessage'
        - $ref: '#/components/schemas/HostPingMessage'
        - $ref: '#/components/schemas/HostListMessage'
        - $ref: '#/components/schemas/HostOpenMessage'
        - $ref: '#/components/schemas/HostCloseMessage'
        - $ref: '#/components/schemas/HostParamMessage'
        - $ref: '#/components/schemas/HostParamDisplayMessage'
        - $ref: '#/components/schemas/HostParamParseMessage'
        - $ref: '#/components/schemas/HostParamCurveMessage'
        - $ref: '#/components/schemas/HostInstanceMessage'
        - $ref: '#/components/schemas/HostPresetMessage'
        - $ref: '#/components/schemas/HostSnapshotMessage'
        - $ref: '#/components/schemas/HostKnobsMessage'
        - $ref: '#/components/schemas/HostEffectsMessage'
        - $ref: '#/components/schemas/HostOutputMessage'
        - $ref: '#/components/schemas/HostWindowMessage'
        - $ref: '#/components/schemas/HostWindowFrameMessage'
        - $ref: '#/components/schemas/HostErrorMessage'
    HostHelloMessage:
      type: object
      required: [type, id, body]
      properties:
        type: { type: string, enum: [hello] }
        id: { $ref: '#/components/schemas/MessageId' }
        body: { $ref: '#/components/schemas/DeviceInfo' }
    HostPingMessage:
      type: object
      required: [type, id, body]
      properties:
        type: { type: string, enum: [ping] }
        id: { $ref: '#/components/schemas/MessageId' }
        body: { $ref: '#/components/schemas/EmptyBody' }
    HostListMessage:
      type: object
      required: [type, id, body]
      properties:
        type: { type: string, enum: [list] }
        id: { $ref: '#/components/schemas/MessageId' }
        body: { $ref: '#/components/schemas/PluginList' }
    HostOpenMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [open] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/OpenResponse' }
    HostCloseMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [close] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/CloseBody' }
    HostParamMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [param] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/ParamBody' }
    HostParamDisplayMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [param-display] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/ParamBody' }
    HostParamParseMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [param-parse] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/ParamParseResponse' }
    HostParamCurveMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [param-curve] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/ParamCurveResponse' }
    HostInstanceMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [instance] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/Instance' }
    HostPresetMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [preset] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/PresetResponse' }
    HostSnapshotMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [snapshot] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/SnapshotResponse' }
    HostKnobsMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [knobs] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/EmptyBody' }
    HostEffectsMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [effects] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/ChainUpdate' }
    HostOutputMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [output] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/OutputBody' }
    HostWindowMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [window] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/EmptyBody' }
    HostWindowFrameMessage:
      type: object
      required: [type, id, sessionId, body]
      properties:
        type: { type: string, enum: [window-frame] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/WindowFrame' }
    HostErrorMessage:
      type: object
      required: [type, id, body]
      properties:
        type: { type: string, enum: [error] }
        id: { $ref: '#/components/schemas/MessageId' }
        sessionId: { $ref: '#/components/schemas/Uuid' }
        body: { $ref: '#/components/schemas/ErrorBody' }
